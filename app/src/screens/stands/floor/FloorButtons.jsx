import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import ArrowDownIcon from 'react-native-heroicons/outline/ArrowDownIcon';
import CubeTransparentIcon from 'react-native-heroicons/outline/CubeTransparentIcon';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import Button from '../../../components/ui/Button';
import Text from '../../../components/ui/Text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {colors, radii, shadows, space} from '../../../theme';

/** The overview, the way into VR where there is a headset, and a `hint` on how to move. */
export default function FloorButtons({hint, isAbove, onOverview, canEnterVr}) {
  const {t} = useTranslation();
  const {eventId} = useCurrentEvent();
  return (
    <>
      {Boolean(hint) && (
        <Text centered variant="pill" color="onPrimary" style={styles.hint}>
          {hint}
        </Text>
      )}
      <View style={styles.row}>
        {canEnterVr && (
          <Button
            compact
            variant="tonal"
            icon={CubeTransparentIcon}
            label={t('vr.open')}
            onPress={() => Linking.openURL(`/vr/events/${eventId}`, '_self')}
            style={styles.button}
          />
        )}
        <Button
          compact
          variant="tonal"
          icon={isAbove ? ArrowDownIcon : MapIcon}
          label={isAbove ? t('stands.floor.walk') : t('stands.floor.overview')}
          onPress={onOverview}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    overflow: 'hidden',
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryDark,
    pointerEvents: 'none',
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  button: {
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
});
