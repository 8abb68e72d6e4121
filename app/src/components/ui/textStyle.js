import {fontFor} from '../../platform/fonts';
import {typeScale} from '../../theme';

const ARABIC = /[\u0600-\u06ff\u0750-\u077f]/;
const CJK = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

// Arabic letters reach further above and below the line, and would be clipped.
const ARABIC_LEADING = 1.2;

function scriptOf(text) {
  if (ARABIC.test(text)) {
    return 'arabic';
  }
  return CJK.test(text) ? 'cjk' : 'latin';
}

/** The size and font for `text`. Its own script decides, since users write in any language. */
export function textStyle(text, variant, weight = typeScale[variant].weight) {
  const {fontSize, lineHeight} = typeScale[variant];
  const script = scriptOf(text);
  return {
    ...fontFor(script, weight),
    fontSize,
    lineHeight:
      script === 'arabic'
        ? Math.round(lineHeight * ARABIC_LEADING)
        : lineHeight,
  };
}
