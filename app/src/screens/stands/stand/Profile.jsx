import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import {positionLabel} from '@exhibition/rules/hall';
import Avatar from '../../../components/ui/Avatar';
import Card from '../../../components/ui/Card';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import useFileSource from '../../../hooks/useFileSource';
import {colors, radii, space} from '../../../theme';
import Actions from './Actions';
import {OVERLAP} from './Hero';
import ShowInHall from './ShowInHall';

const LOGO = 88;

/** The card that overlaps the hero: who this is, and how to reach them. */
export default function Profile({
  stand,
  categoryName,
  staffOnline,
  ways,
  isSpread,
}) {
  const {t} = useTranslation();
  const logo = useFileSource(stand.logoUrl, 'thumb');
  return (
    <Card style={[styles.card, isSpread && styles.spread]}>
      <View style={[styles.ring, !isSpread && styles.straddling]}>
        <Avatar name={stand.companyName} uri={logo?.uri} size={LOGO} />
      </View>
      <View style={[styles.words, isSpread && styles.grow]}>
        <Text userText heading={1} centered={!isSpread} variant="title">
          {stand.companyName}
        </Text>
        <View style={[styles.tags, !isSpread && styles.centred]}>
          <View
            style={[styles.tags, styles.facts, !isSpread && styles.centred]}>
            {Boolean(categoryName) && <Tag label={categoryName} />}
            <Tag icon={MapPinIcon} label={positionLabel(stand)} />
            {staffOnline > 0 && (
              <Tag
                tone="success"
                label={t('stands.hall.online', {number: staffOnline})}
              />
            )}
          </View>
          {ways && <ShowInHall stand={stand} ways={ways} />}
        </View>
      </View>
      <View style={isSpread && styles.side}>
        <Actions stand={stand} ways={ways} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: -OVERLAP, borderRadius: radii.sheet},
  spread: {flexDirection: 'row', alignItems: 'center', gap: space.lg},
  ring: {
    padding: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  straddling: {
    alignSelf: 'center',
    marginTop: -LOGO / 2 - space.md,
    marginBottom: -space.sm,
  },
  words: {gap: space.sm},
  grow: {flex: 1},
  tags: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6},
  facts: {flexShrink: 1},
  centred: {justifyContent: 'center'},
  side: {width: 400},
});
