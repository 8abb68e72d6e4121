import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Platform, StyleSheet, View} from 'react-native';
import useReducedMotion from '../../hooks/useReducedMotion';
import {colors, radii, space} from '../../theme';
import {useColumnStyle} from './screenWidth';

const COUNTS = {rows: 6, cards: 3};

export default function Skeleton({kind = 'rows', count = COUNTS[kind], style}) {
  const {t} = useTranslation();
  const column = useColumnStyle();
  const isStill = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isStill) {
      return;
    }
    const fadeTo = toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isStill, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[column, styles.list, {opacity}, style]}>
      {Array.from({length: count}, (_, index) => (
        <View
          key={index}
          style={[styles.item, kind === 'cards' && styles.card]}>
          <View style={styles.row}>
            <View style={styles.disc} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.long]} />
              <View style={[styles.line, styles.short]} />
            </View>
          </View>
          {kind === 'cards' && <View style={styles.picture} />}
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    gap: space.xl,
    padding: space.lg,
    overflow: 'hidden',
  },
  item: {width: '100%', gap: space.md},
  card: {flexGrow: 1, flexShrink: 1, width: 320},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  disc: {
    width: 50,
    height: 50,
    borderRadius: radii.pill,
    backgroundColor: colors.skeleton,
  },
  lines: {flex: 1, gap: 10},
  line: {height: 13, borderRadius: radii.sm, backgroundColor: colors.skeleton},
  long: {width: '65%'},
  short: {width: '40%'},
  picture: {
    height: 240,
    borderRadius: radii.card,
    backgroundColor: colors.skeleton,
  },
});
