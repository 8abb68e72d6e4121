import {StyleSheet, View} from 'react-native';
import Text from '../../components/ui/Text';
import useFormats from '../../hooks/useFormats';
import {colors, space} from '../../theme';

const HEIGHT = 150;
const MOST_LABELS = 4;

// With more bars than this, their numbers would run into each other on a phone.
const MOST_NUMBERED = 7;

/** The next round number whose half is whole too. */
function topOfScale(highest) {
  const step = 2 * 10 ** Math.max(0, String(highest).length - 2);
  return Math.max(1, Math.ceil(highest / step)) * step;
}

/** `bars` are `{key, label, value}`. They are laid out as a row, so time runs as the text does. */
export default function BarChart({label, bars}) {
  const {number} = useFormats();
  const top = topOfScale(Math.max(...bars.map(({value}) => value)));
  const isFew = bars.length <= MOST_NUMBERED;
  const every = Math.ceil(bars.length / MOST_LABELS);

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.scale}>
        {[top, top / 2, 0].map(value => (
          <Text
            key={value}
            variant="tag"
            color="muted"
            maxFontSizeMultiplier={1}>
            {number(value)}
          </Text>
        ))}
      </View>
      <View style={styles.fill}>
        <View style={styles.plot}>
          <View style={styles.upperHalf} />
          {bars.map(({key, value}) => (
            <View key={key} style={styles.slot}>
              {isFew && (
                <Text
                  variant="tag"
                  maxFontSizeMultiplier={1}
                  style={styles.value}>
                  {number(value)}
                </Text>
              )}
              <View
                style={[
                  styles.bar,
                  {height: value && Math.max(2, (HEIGHT * value) / top)},
                ]}
              />
            </View>
          ))}
        </View>
        <View style={styles.row}>
          {bars.map(
            (bar, index) =>
              index % every === 0 && (
                <View
                  key={bar.key}
                  style={{flex: Math.min(every, bars.length - index)}}>
                  {/* A last group of few bars has no room for its label. */}
                  {bars.length - index > every / 2 && (
                    <Text
                      centered={every === 1}
                      variant="tag"
                      color="muted"
                      style={every > 1 && styles.tick}>
                      {bar.label}
                    </Text>
                  )}
                </View>
              ),
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', gap: space.sm},
  fill: {flex: 1, gap: space.xs},
  row: {flexDirection: 'row'},
  scale: {
    height: HEIGHT + space.lg,
    marginTop: space.sm,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: {
    flexDirection: 'row',
    // With room for the number above the highest bar.
    height: space.lg + HEIGHT + 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  upperHalf: {
    position: 'absolute',
    top: space.lg,
    width: '100%',
    height: HEIGHT / 2,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  slot: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  value: {backgroundColor: colors.surface},
  bar: {
    width: '72%',
    maxWidth: 72,
    borderTopStartRadius: space.xs,
    borderTopEndRadius: space.xs,
    backgroundColor: colors.primary,
  },
  tick: {
    paddingStart: space.xs,
    borderStartWidth: 1,
    borderStartColor: colors.outline,
  },
});
