import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Icon from '../../../components/ui/Icon';
import Pills from '../../../components/ui/Pills';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import useWide from '../../../hooks/useWide';
import {colors, radii, shadows, sizes, space} from '../../../theme';
import {SWITCHES} from './filters';

function SwitchPill({label, icon, isOn, onPress}) {
  const ink = isOn ? 'onPrimary' : 'primary';
  return (
    <Tappable
      role="checkbox"
      aria-checked={isOn}
      onNavy={isOn}
      onPress={onPress}
      style={[styles.pill, isOn && styles.on]}>
      <Icon icon={icon} size={18} color={colors[ink]} />
      <Text variant="pill" color={ink}>
        {label}
      </Text>
    </Tappable>
  );
}

/** The categories that `stands` have, and under them the switches. `floating` is one row for over the 3D hall. */
export default function FilterPills({
  stands,
  categoryNames,
  filters,
  onChange,
  floating,
}) {
  const {t} = useTranslation();
  const isWide = useWide();
  const categories = useMemo(() => {
    const inUse = new Set(stands.map(stand => stand.category));
    return [...categoryNames]
      .filter(([id]) => inUse.has(id))
      .map(([value, label]) => ({value, label}));
  }, [stands, categoryNames]);

  const scrolls = !isWide && !floating;
  const pills = categories.length > 0 && (
    <Pills
      label={t('stands.hall.category')}
      options={[{value: null, label: t('stands.hall.all')}, ...categories]}
      value={filters.category}
      onChange={category => onChange({...filters, category})}
      scroll={!isWide || floating}
      style={scrolls && styles.inset}
    />
  );
  const switches = SWITCHES.map(({name, title, icon}) => (
    <SwitchPill
      key={name}
      label={t(title)}
      icon={icon}
      isOn={filters[name]}
      onPress={() => onChange({...filters, [name]: !filters[name]})}
    />
  ));
  return floating ? (
    <View style={styles.capsule}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}>
        {pills}
        {switches}
      </ScrollView>
    </View>
  ) : (
    <View style={styles.filters}>
      {pills && <View style={scrolls && styles.bleeding}>{pills}</View>}
      <View style={styles.switches}>{switches}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {gap: space.sm},
  capsule: {
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radii.header,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  row: {gap: space.sm, padding: space.xs},
  bleeding: {marginHorizontal: -space.lg},
  inset: {paddingHorizontal: space.lg},
  switches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    borderRadius: radii.pill,
  },
  on: {backgroundColor: colors.primary},
});
