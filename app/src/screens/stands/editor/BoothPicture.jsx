import {Fragment, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Polygon} from 'react-native-svg';
import {artColors, colors} from '../../../theme';
import {BOOTHS} from './booths';

const ACROSS = Math.sqrt(3) / 2;

const outline = corners =>
  corners
    .map(
      ([x, y, z]) =>
        `${((x - y) * ACROSS).toFixed(2)},${((x + y) / 2 - z).toFixed(2)}`,
    )
    .join(' ');

/** The three faces of a block that an isometric view shows, each with how deep its shade is. */
function facesOf([x, y, z, width, depth, height]) {
  const [farX, farY, top] = [x + width, y + depth, z + height];
  // prettier-ignore
  return [
    [0, outline([[x, y, top], [farX, y, top], [farX, farY, top], [x, farY, top]])],
    [0.08, outline([[x, farY, z], [farX, farY, z], [farX, farY, top], [x, farY, top]])],
    [0.26, outline([[farX, y, z], [farX, farY, z], [farX, farY, top], [farX, y, top]])],
  ];
}

/** One of the `TEMPLATES`, drawn in a stand's two colours. */
export default memo(function BoothPicture({booth, first, second}) {
  const paints = {
    first,
    second,
    plain: colors.surface,
    floor: artColors.mid,
    wire: colors.outline,
  };
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="-9.5 -8.2 19 19.2">
        {BOOTHS[booth].flatMap(([paint, ...block], index) =>
          facesOf(block).map(([shade, points]) => (
            <Fragment key={`${index} ${shade}`}>
              <Polygon points={points} fill={paints[paint]} />
              <Polygon
                points={points}
                fill={colors.primaryDark}
                fillOpacity={shade}
                stroke={colors.primaryDark}
                strokeOpacity={0.18}
                strokeWidth={0.04}
              />
            </Fragment>
          )),
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {width: '100%', maxWidth: 130, aspectRatio: 1},
});
