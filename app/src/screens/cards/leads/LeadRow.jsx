import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import useTime from '../../../hooks/useTime';
import {space} from '../../../theme';
import PersonRow from '../parts/PersonRow';
import Stars from './Stars';

export default function LeadRow({lead, onPress}) {
  const {t} = useTranslation();
  const {format} = useTime();
  const end = (
    <View style={styles.end}>
      <Text variant="caption" color="muted">
        {format(lead.consent.at, 'shortDate')}
      </Text>
      {lead.rating > 0 && <Stars value={lead.rating} />}
    </View>
  );
  const tags = (
    <View style={styles.tags}>
      <Tag label={t(`cards.lead.source.${lead.source}`)} />
      {lead.owner && <Tag icon={UserIcon} label={lead.owner.name} />}
      {lead.tags.map(tag => (
        <Tag key={tag} tone="brand" label={tag} />
      ))}
    </View>
  );
  return (
    <PersonRow card={lead.card} end={end} footer={tags} onPress={onPress} />
  );
}

const styles = StyleSheet.create({
  end: {alignSelf: 'flex-start', alignItems: 'flex-end', gap: space.xs},
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
  },
});
