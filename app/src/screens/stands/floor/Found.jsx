import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import {positionLabel} from '@exhibition/rules/hall';
import Button from '../../../components/ui/Button';
import Icon from '../../../components/ui/Icon';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import {colors, radii, shadows, sizes, space} from '../../../theme';

function Destination({stand, onShow}) {
  const {t} = useTranslation();
  return (
    <Tappable
      label={t('stands.floor.goTo', {company: stand.companyName})}
      onPress={() => onShow(stand.id)}
      style={styles.destination}>
      <Icon icon={MapPinIcon} size={18} />
      <Text userText variant="pill" numberOfLines={1} style={styles.name}>
        {stand.companyName}
      </Text>
      <Text variant="caption" color="muted">
        {positionLabel(stand)}
      </Text>
    </Tappable>
  );
}

/** The highlighted stands, each with a way to it. */
export default function Found({stands, isWaiting, onShow, onClear}) {
  const {t} = useTranslation();
  const none = isWaiting ? t('common.loading') : t('common.ui.noMatches');
  return (
    <View style={styles.card}>
      <View style={styles.head}>
        <Text
          heading={2}
          aria-live="polite"
          variant="rowTitle"
          weight={700}
          style={styles.count}>
          {stands.length > 0
            ? t('stands.hall.count', {count: stands.length})
            : none}
        </Text>
        <Button
          compact
          variant="text"
          label={t('stands.hall.showAll')}
          onPress={onClear}
          style={styles.name}
        />
      </View>
      {stands.length > 0 && (
        <FlatList
          horizontal
          data={stands}
          renderItem={({item}) => <Destination stand={item} onShow={onShow} />}
          initialNumToRender={4}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.destinations}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.content.text,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingStart: space.lg,
    paddingEnd: space.xs,
  },
  count: {flexGrow: 1, flexShrink: 1},
  destinations: {gap: space.sm, padding: space.md, paddingTop: 0},
  destination: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: 260,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  name: {flexShrink: 1},
});
