// A Babel plugin. Jest runs CommonJS, so `import()` becomes a `require` in a promise.
module.exports = ({template}) => ({
  visitor: {
    Import({parentPath: call}) {
      const [source] = call.node.arguments;
      call.replaceWith(
        template.expression
          .ast`Promise.resolve().then(() => require(${source}))`,
      );
    },
  },
});
