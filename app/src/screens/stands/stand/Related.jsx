import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {dotted} from '@exhibition/rules/formats';
import {positionLabel} from '@exhibition/rules/hall';
import {relatedStands} from '@exhibition/rules/standSearch';
import Picture from '../../../components/ui/Picture';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import {colors, radii, shadows, space} from '../../../theme';
import FlatCard from '../FlatCard';
import Shelf from '../parts/Shelf';
import useThumbnail from '../parts/useThumbnail';
import useHall from '../useHall';

export default function Related({stand, onOpen}) {
  const {t} = useTranslation();
  const thumbnail = useThumbnail();
  const {query, categoryNames} = useHall();
  const others = useMemo(
    () => relatedStands(query.data?.items ?? [], stand),
    [query.data, stand],
  );
  return (
    others.length > 0 && (
      <Shelf title={t('stands.stand.related')}>
        {others.map(other => (
          <Tappable
            key={other.id}
            onPress={() => onOpen(other.id)}
            style={styles.card}>
            <Picture
              uri={thumbnail(other.bannerUrl)}
              fallback={<FlatCard stand={other} variant="pill" />}
              style={styles.picture}
            />
            <View style={styles.words}>
              <Text userText variant="label" weight={600} numberOfLines={1}>
                {other.companyName}
              </Text>
              <Text userText variant="caption" color="muted" numberOfLines={1}>
                {dotted([
                  categoryNames.get(other.category),
                  positionLabel(other),
                ])}
              </Text>
            </View>
          </Tappable>
        ))}
      </Shelf>
    )
  );
}

const styles = StyleSheet.create({
  card: {
    width: 208,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  picture: {aspectRatio: 2},
  words: {padding: space.md},
});
