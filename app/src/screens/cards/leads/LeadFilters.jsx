import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  LEAD_LIMITS,
  LEAD_SORTS,
  LEAD_SOURCES,
} from '@exhibition/rules/cardsLeads';
import Button from '../../../components/ui/Button';
import Chip from '../../../components/ui/Chip';
import Field from '../../../components/ui/Field';
import Pills from '../../../components/ui/Pills';
import Sheet from '../../../components/ui/Sheet';
import {useLeadChoicesQuery} from '../../../store/cardsLeads';
import {space} from '../../../theme';
import {RATINGS} from './Stars';

/** The `chosen` filters as chips, and the sheet that changes them. */
export default function LeadFilters({
  stand,
  chosen,
  onChange,
  visible,
  onClose,
}) {
  const {t} = useTranslation();
  const {tags = [], team = []} = useLeadChoicesQuery(stand).data ?? {};
  const any = {value: undefined, label: t('cards.leads.any')};
  const [usualSort, ...sorts] = LEAD_SORTS.map(value => ({
    value,
    label: t(`cards.leads.sort.${value}`),
  }));

  // The first option of each is that of no filter.
  const groups = {
    sort: [{...usualSort, value: undefined}, ...sorts],
    minRating: [
      any,
      ...RATINGS.map(value => ({
        value,
        label: value === LEAD_LIMITS.rating ? `★ ${value}` : `★ ${value}+`,
      })),
    ],
    source: [
      any,
      ...LEAD_SOURCES.map(value => ({
        value,
        label: t(`cards.lead.source.${value}`),
      })),
    ],
    owner: [
      any,
      {value: 'none', label: t('cards.lead.noOwner')},
      ...team.map(({userId, name}) => ({value: userId, label: name})),
    ],
    tag: [any, ...tags.map(tag => ({value: tag, label: tag}))],
  };
  const set = (name, value) => onChange({...chosen, [name]: value});
  const labelOf = name =>
    groups[name].find(({value}) => value === chosen[name])?.label ??
    chosen[name];

  return (
    <View style={styles.chips}>
      {Object.keys(groups)
        .filter(name => chosen[name])
        .map(name => (
          <Chip
            key={name}
            label={labelOf(name)}
            onRemove={() => set(name, undefined)}
          />
        ))}
      <Sheet
        visible={visible}
        onClose={onClose}
        title={t('cards.leads.filter')}
        footer={<Button label={t('cards.leads.show')} onPress={onClose} />}>
        {Object.entries(groups)
          .filter(([, options]) => options.length > 1)
          .map(([name, options]) => (
            <Field key={name} label={t(`cards.leads.by.${name}`)}>
              <Pills
                label={t(`cards.leads.by.${name}`)}
                options={options}
                value={chosen[name]}
                onChange={value => set(name, value)}
              />
            </Field>
          ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
});
