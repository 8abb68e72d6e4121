import {reloadAppAsync} from 'expo';
import {I18nManager} from 'react-native';
import {isRightToLeft} from '@exhibition/rules/languages';

/** Phones swap the sides of text in a right-to-left layout. */
export const TEXT_START = 'left';

/** Props for the view at the root of a window. */
export const rootProps = direction => ({style: {flex: 1, direction}});

/** Props for a text. Without a direction, its first letter decides. */
export const textProps = direction => ({
  style: {writingDirection: direction ?? 'auto'},
});

/** Props for an input. iOS reads the first style, and Android the second. */
export const inputProps = direction => ({
  style: {writingDirection: direction, direction},
});

/** Native controls and gestures read the direction only at launch. */
export function applyDirection(language) {
  const isMirrored = isRightToLeft(language);
  I18nManager.allowRTL(isMirrored);
  I18nManager.forceRTL(isMirrored);
  return {needsRestart: I18nManager.isRTL !== isMirrored};
}

export const restartApp = () => reloadAppAsync();
