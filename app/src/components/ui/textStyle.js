import {fontFor, textLength} from '../../platform/fonts';
import {typeScale} from '../../theme';

// Arabic and Devanagari reach further above and below the line, and would be clipped.
const SCRIPTS = [
  {script: 'arabic', letters: /[\u0600-\u06ff\u0750-\u077f]/, leading: 1.2},
  {script: 'devanagari', letters: /[\u0900-\u097f]/, leading: 1.15},
  {script: 'hebrew', letters: /[\u0590-\u05ff]/},
  {script: 'cjk', letters: /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/},
];

/** The size and font for `text`. Its own script decides, since users write in any language. */
export function textStyle(
  text,
  variant,
  weight = typeScale[variant].weight,
  mostScale = 2,
) {
  const {fontSize, lineHeight} = typeScale[variant];
  // The Latin font has Cyrillic and Greek too.
  const {script = 'latin', leading = 1} =
    SCRIPTS.find(({letters}) => letters.test(text)) ?? {};
  return {
    ...fontFor(script, weight),
    fontSize: textLength(fontSize, mostScale),
    lineHeight: textLength(Math.round(lineHeight * leading), mostScale),
  };
}
