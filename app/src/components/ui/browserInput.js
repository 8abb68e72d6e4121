import {colors, radii, sizes, space} from '../../theme';
import {textStyle} from './textStyle';

/** Makes a browser's own date or time input look like a field of the kit. */
export const BROWSER_INPUT = {
  ...textStyle('', 'input'),
  boxSizing: 'border-box',
  minHeight: sizes.field,
  paddingInline: space.md,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.input,
  background: colors.page,
  color: colors.text,
  lineHeight: 'normal',
};
