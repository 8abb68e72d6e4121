import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/ui/Icon';
import Pills from '../../../components/ui/Pills';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import useWide from '../../../hooks/useWide';
import {colors, radii, sizes, space} from '../../../theme';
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

/** The categories, as options, and under them the switches. */
export default function FilterPills({categories, filters, onChange}) {
  const {t} = useTranslation();
  const isWide = useWide();
  const pills = (
    <Pills
      label={t('stands.hall.category')}
      options={[{value: null, label: t('stands.hall.all')}, ...categories]}
      value={filters.category}
      onChange={category => onChange({...filters, category})}
      scroll={!isWide}
      style={!isWide && styles.inset}
    />
  );
  return (
    <View style={styles.filters}>
      {categories.length > 0 && (
        <View style={!isWide && styles.bleeding}>{pills}</View>
      )}
      <View style={styles.switches}>
        {SWITCHES.map(({name, title, icon}) => (
          <SwitchPill
            key={name}
            label={t(title)}
            icon={icon}
            isOn={filters[name]}
            onPress={() => onChange({...filters, [name]: !filters[name]})}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {gap: space.sm},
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
