import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {positionLabel} from '@exhibition/rules/hall';
import Text from '../../../components/ui/Text';
import {colors, radii, space, tones} from '../../../theme';

/** One place on the floor plan, with the `stand` that is there, if any. */
function FloorCell({gridX, gridY, stand, isPicked, onPress}) {
  const {t} = useTranslation('console');
  const position = positionLabel({gridX, gridY});
  const name = stand?.companyName ?? t('stands.plan.free');
  const state = stand && !stand.published && t('stands.list.views.unpublished');
  return (
    <Pressable
      role="button"
      aria-label={[position, name, state].filter(Boolean).join(', ')}
      aria-pressed={isPicked}
      onPress={() => onPress({gridX, gridY}, stand)}
      style={({hovered, pressed}) => [
        styles.cell,
        stand && (stand.published ? styles.published : styles.unpublished),
        (hovered || pressed) && styles.pointedAt,
        isPicked && styles.picked,
      ]}>
      <Text variant="tag" weight={700} color={isPicked ? 'onPrimary' : 'muted'}>
        {position}
      </Text>
      {stand && (
        <Text
          userText
          variant="pill"
          weight={600}
          numberOfLines={2}
          color={isPicked ? 'onPrimary' : 'text'}>
          {name}
        </Text>
      )}
    </Pressable>
  );
}

// A large hall has thousands, and a pick changes two.
export default memo(FloorCell);

const styles = StyleSheet.create({
  cell: {
    width: 124,
    minHeight: 76,
    padding: space.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  published: {
    borderStyle: 'solid',
    borderColor: colors.chipBorder,
    backgroundColor: colors.tint,
  },
  unpublished: {
    borderStyle: 'solid',
    borderColor: tones.warning.dot,
    backgroundColor: tones.warning.fill,
  },
  pointedAt: {borderColor: colors.primary},
  picked: {backgroundColor: colors.primary},
});
