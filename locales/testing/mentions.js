// Finds what the code says about locale keys, by reading its syntax.
import fs from 'node:fs';
import path from 'node:path';
import {parse} from 'espree';
import {isTest, sourcesIn} from '../../scripts/lib/files.js';
import {ROOT} from '../../scripts/lib/run.js';

function* nodesOf(node) {
  yield node;
  for (const child of Object.values(node).flat()) {
    if (child?.type) {
      yield* nodesOf(child);
    }
  }
}

export const nodesIn = code => [
  ...nodesOf(
    parse(code, {
      ecmaVersion: 'latest',
      sourceType: 'module',
      ecmaFeatures: {jsx: true},
    }),
  ),
];

/** A string's text, with `*` for each part of a template that is known only at run time. */
function textOf(node) {
  if (node.type === 'TemplateLiteral') {
    return node.quasis.map(part => part.value.cooked).join('*');
  }
  return node.type === 'Literal' && typeof node.value === 'string'
    ? node.value
    : undefined;
}

function choicesOf(node) {
  switch (node?.type) {
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(choicesOf);
    case 'LogicalExpression':
      return [node.left, node.right].flatMap(choicesOf);
    case 'ArrayExpression':
      return node.elements.flatMap(choicesOf);
    default:
      return node ? (textOf(node) ?? []) : [];
  }
}

const isTranslation = ({type, callee}) =>
  type === 'CallExpression' && (callee.property ?? callee).name === 't';

const withoutNamespace = text => text.replace(/^(app|console|mail):/, '');

/** `asked` are the keys given to `t`. `strings` are all that could reach it through a variable. */
export function mentionsIn(code) {
  const nodes = nodesIn(code);
  return {
    asked: nodes
      .filter(isTranslation)
      .flatMap(call => choicesOf(call.arguments[0]))
      .map(withoutNamespace),
    strings: nodes.flatMap(node => textOf(node) ?? []).map(withoutNamespace),
  };
}

/** The mentions in each file that ships from `folder`. */
export const mentionsBelow = folder =>
  sourcesIn(path.join(ROOT, folder))
    .map(file => path.relative(ROOT, file).replaceAll(path.sep, '/'))
    .filter(file => /\.jsx?$/.test(file))
    .filter(file => !isTest(file) && !/\/(testing|__mocks__)\//.test(file))
    .map(file => ({
      file,
      ...mentionsIn(fs.readFileSync(path.join(ROOT, file), 'utf8')),
    }));

/** Whether `text` can be `key`. A template must spell out at least the key's area. */
export function canName(text, key) {
  if (!/^\w+\.[\w.-]*\*[\w.*-]*$/.test(text)) {
    return text === key;
  }
  const pattern = text.replaceAll('.', String.raw`\.`).replaceAll('*', '.+');
  return new RegExp(`^${pattern}$`).test(key);
}
