// The look, as tokens. LOOK.md says what each is for.

export const colors = {
  primary: '#2C3D5B',
  primaryDark: '#1E2B4F',
  raised: '#41547A',
  accent: '#FFD700',

  page: '#F4F6FA',
  surface: '#FFFFFF',
  neutral: '#F4F4F4',
  tint: '#E7F0FF',
  border: '#E5EAF2',
  outline: '#7F8AA0',
  skeleton: '#E5E9F0',

  text: '#1E2B4F',
  paragraph: '#444444',
  muted: '#5A6478',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#E5EAF2',

  success: '#2E7D32',
  warning: '#8A4B00',
  danger: '#C62828',
  info: '#0D5AA7',
  online: '#4CAF50',

  glassSolid: '#45536D',
  texture: 'rgba(255, 255, 255, 0.11)',
  chip: 'rgba(44, 61, 91, 0.08)',
  chipBorder: 'rgba(44, 61, 91, 0.19)',
  pressed: 'rgba(44, 61, 91, 0.12)',
  pressedOnPrimary: 'rgba(255, 255, 255, 0.2)',
  veil: 'rgba(44, 61, 91, 0.72)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  clear: 'transparent',
};

/** Each tone's `text` is readable on its `fill`. `dot` is for marks that have a label beside them. */
export const tones = {
  neutral: {text: colors.muted, fill: '#E9ECF2', dot: '#7F8C8D'},
  brand: {text: colors.primary, fill: colors.tint, dot: colors.primary},
  accent: {text: colors.text, fill: colors.accent, dot: colors.accent},
  success: {text: colors.success, fill: '#E8F5E9', dot: colors.online},
  warning: {text: colors.warning, fill: '#FFF3E0', dot: '#FF9800'},
  danger: {text: colors.danger, fill: '#FFEBEE', dot: '#F44336'},
  info: {text: colors.info, fill: '#E3F2FD', dot: '#2196F3'},
};

/** The shades of the drawn hall, from its floor up to its lit faces. */
export const artColors = {
  floor: '#34486B',
  carpet: '#4B6089',
  shade: '#7288B3',
  mid: '#A9BBDD',
  light: colors.tint,
  accentShade: '#D9AE00',
};

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32};

export const radii = {
  sm: 8,
  input: 10,
  md: 12,
  row: 14,
  card: 16,
  sheet: 20,
  header: 28,
  panel: 32,
  pill: 999,
};

export const shadows = {
  row: {boxShadow: '0 1px 3px rgba(0, 0, 0, 0.05)'},
  card: {boxShadow: '0 2px 8px rgba(0, 0, 0, 0.08)'},
  raised: {boxShadow: '0 4px 12px rgba(0, 0, 0, 0.14)'},
  dialog: {boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)'},
  button: {boxShadow: '0 2px 4px rgba(44, 61, 91, 0.15)'},
};

export const sizes = {
  target: 44,
  field: 48,
  icon: 24,
  smallIcon: 20,
  wideFrom: 900,
  content: {form: 560, text: 760, wide: 1120, full: '100%'},
};

const type = (fontSize, lineHeight, weight) => ({fontSize, lineHeight, weight});

export const typeScale = {
  display: type(28, 36, 700),
  title: type(22, 30, 700),
  heading: type(20, 28, 700),
  subheading: type(18, 24, 600),
  rowTitle: type(16, 22, 600),
  label: type(15, 20, 500),
  input: type(15, 22, 400),
  body: type(14, 20, 400),
  pill: type(13, 18, 600),
  caption: type(12, 17, 400),
  tag: type(11, 16, 600),
};

/** Laid over Paper's light theme. */
export const paperColors = {
  primary: colors.primary,
  onPrimary: colors.onPrimary,
  primaryContainer: colors.tint,
  onPrimaryContainer: colors.text,
  secondary: colors.raised,
  secondaryContainer: colors.tint,
  onSecondaryContainer: colors.text,
  background: colors.page,
  onBackground: colors.text,
  surface: colors.surface,
  onSurface: colors.text,
  surfaceVariant: colors.skeleton,
  onSurfaceVariant: colors.muted,
  outline: colors.outline,
  outlineVariant: colors.border,
  error: colors.danger,
  backdrop: colors.scrim,
};
