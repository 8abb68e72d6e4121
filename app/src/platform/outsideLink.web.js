export const outsideLinkProps = url => ({
  href: url,
  hrefAttrs: {target: '_blank', rel: 'noopener noreferrer'},
});
