import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, G, Path, Pattern, Rect} from 'react-native-svg';
import {colors} from '../../theme';

// Each drawing fits a square of 32.
const BOOTH =
  'M5 4h22l3 8H2zM2 12q3.5 5 7 0q3.5 5 7 0q3.5 5 7 0q3.5 5 7 0M5 15v14M27 15v14M2 29h28M10 29v-7h12v7';
const LANYARD =
  'M9 0l7 12 7-12M14 12h4v4h-4zM14 14H9a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h14a2 2 0 0 0 2-2V16a2 2 0 0 0-2-2h-5M12 22h8M12 27h5';
const MICROPHONE =
  'M11 7a5 5 0 0 1 10 0v8a5 5 0 0 1-10 0zM7 15a9 9 0 0 0 18 0M16 24v6M11 30h10M11 9h4M11 13h4';
const GLOBE =
  'M16 3a13 13 0 0 1 0 26a13 13 0 0 1 0-26c-8 7-8 19 0 26c8-7 8-19 0-26M4 12h24M4 20h24';
const QR_MARK =
  'M4 4h10v10H4zM18 4h10v10H18zM4 18h10v10H4zM8 9h2M22 9h2M8 23h2M18 22v-4h4M28 18v5h-5v5h-5M27 28h1';
const SPEECH =
  'M7 6h18a4 4 0 0 1 4 4v9a4 4 0 0 1-4 4H15l-6 5v-5H7a4 4 0 0 1-4-4v-9a4 4 0 0 1 4-4M9 12h14M9 17h8';
const STAR = 'M5 0q0 5 5 5q-5 0-5 5q0-5-5-5q5 0 5-5';
const CROSS = 'M3 0v6M0 3h6';

const TILE = {width: 264, height: 168};

/** Drawing, x, y and tilt. */
const SCATTER = [
  [BOOTH, 10, 10, -10],
  [GLOBE, 78, 18, 14],
  [LANYARD, 144, 6, 12],
  [QR_MARK, 208, 20, -14],
  [MICROPHONE, 40, 66, 18],
  [SPEECH, 108, 68, -8],
  [BOOTH, 172, 64, 9],
  [LANYARD, 226, 76, -16],
  [QR_MARK, 8, 120, 10],
  [LANYARD, 74, 118, -12],
  [GLOBE, 136, 124, -18],
  [MICROPHONE, 196, 124, -20],
  [STAR, 54, 6, 0],
  [STAR, 186, 40, 0],
  [STAR, 10, 72, 0],
  [STAR, 158, 104, 0],
  [STAR, 50, 148, 0],
  [STAR, 244, 142, 0],
  [CROSS, 124, 42, 0],
  [CROSS, 252, 8, 0],
  [CROSS, 88, 78, 0],
  [CROSS, 118, 120, 0],
  [CROSS, 180, 156, 0],
  [CROSS, 56, 46, 0],
];

/** The faint line drawings on navy. Fills its parent. */
function Texture() {
  // On the web an id is shared by the whole page, hidden screens included.
  const id = `texture${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} patternUnits="userSpaceOnUse" {...TILE}>
            <G
              fill="none"
              stroke={colors.texture}
              strokeWidth={1.4}
              strokeLinecap="round"
              strokeLinejoin="round">
              {SCATTER.map(([drawing, x, y, tilt]) => (
                <Path
                  key={`${x} ${y}`}
                  d={drawing}
                  transform={`translate(${x} ${y}) rotate(${tilt} 16 16)`}
                />
              ))}
            </G>
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

export default memo(Texture);

const styles = StyleSheet.create({inert: {pointerEvents: 'none'}});
