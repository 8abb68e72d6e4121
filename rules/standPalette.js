/** The colours that the Stand Editor offers by name. Any other can be typed. */
export const STAND_PALETTE = {
  navy: '#2C3D5B',
  blue: '#1F6FEB',
  teal: '#0B7577',
  green: '#2E7D32',
  yellow: '#F2B134',
  orange: '#EF6C1A',
  red: '#C62828',
  pink: '#C2306E',
  purple: '#6A3FB5',
  brown: '#795240',
  black: '#1B1B1F',
  white: '#FFFFFF',
};
