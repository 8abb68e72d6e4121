// The models' materials. `paint` takes one of the exhibitor's colours, multiplied by `colour`.
// `picture` names a part of the stand's sheet. `grain` is a pattern that the page draws.
const picture = (name, more) => ({colour: '#ffffff', picture: name, ...more});

export const FINISHES = {
  primary: {colour: '#ffffff', paint: 'primary'},
  secondary: {colour: '#ffffff', paint: 'secondary'},
  primaryCarpet: {colour: '#a8a8a8', paint: 'primary', grain: 'carpet'},
  secondaryCarpet: {colour: '#dcdcdc', paint: 'secondary', grain: 'carpet'},
  primaryCloth: {colour: '#f4f4f4', paint: 'primary', grain: 'carpet'},
  glow: {colour: '#ffffff', paint: 'secondary', glows: true},

  white: {colour: '#f3f2ef'},
  aluminium: {colour: '#b4b9c0'},
  graphite: {colour: '#4a4e57'},
  black: {colour: '#1f2126'},
  oak: {colour: '#c79d6c'},
  planks: {colour: '#cba577', grain: 'planks'},
  tiles: {colour: '#e4e4e2', grain: 'tiles'},
  greyCarpet: {colour: '#8b8f98', grain: 'carpet'},
  darkCarpet: {colour: '#484c57', grain: 'carpet'},
  linen: {colour: '#e2dbcd', grain: 'carpet'},
  leaf: {colour: '#3f7f41'},
  youngLeaf: {colour: '#6aa550'},
  moss: {colour: '#47783c', grain: 'moss'},
  soil: {colour: '#3b2f26'},
  lamp: {colour: '#fff6e0', glows: true},

  name: picture('name', {paint: 'primary'}),
  logo: picture('logo'),
  litLogo: picture('logo', {glows: true}),
  banner: picture('banner', {paint: 'secondary'}),
  litBanner: picture('banner', {paint: 'secondary', glows: true}),
  product1: picture('product1', {paint: 'secondary', glows: true}),
  product2: picture('product2', {paint: 'secondary', glows: true}),
  product3: picture('product3', {paint: 'secondary', glows: true}),
};
