import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Chip from '../../../components/ui/Chip';
import Text from '../../../components/ui/Text';
import {space} from '../../../theme';
import {NO_FILTERS, SWITCHES} from './filters';

/** How many stands are listed, and the filters that narrow them. Blank without a `count`. */
export default function FilterChips({count, filters, categoryNames, onChange}) {
  const {t} = useTranslation();
  const applied = [{name: 'category'}, ...SWITCHES].filter(
    ({name}) => filters[name] && count !== undefined,
  );
  return (
    <View style={styles.row}>
      <Text heading={2} aria-live="polite" variant="rowTitle" weight={700}>
        {count === undefined ? ' ' : t('stands.hall.count', {count})}
      </Text>
      {applied.map(({name, title}) => (
        <Chip
          key={name}
          label={title ? t(title) : categoryNames.get(filters.category)}
          onRemove={() => onChange({...filters, [name]: NO_FILTERS[name]})}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
});
