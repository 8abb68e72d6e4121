import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MinusIcon from 'react-native-heroicons/outline/MinusIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import {HALL_SIDE} from '@exhibition/rules/limits';
import IconButton from '../../../components/ui/IconButton';
import Text from '../../../components/ui/Text';
import {toast} from '../../../components/ui/toast';
import useErrorText from '../../../hooks/useErrorText';
import useFormats from '../../../hooks/useFormats';
import {useChangeEventMutation} from '../../../store/consoleEvents';
import {space} from '../../../theme';
import Row from '../parts/Row';

const LABELS = {
  width: 'events.form.hallWidth',
  height: 'events.form.hallDepth',
};

/** Adds or takes away a row or a column of the hall. */
export default function HallSize({event}) {
  const {t} = useTranslation('console');
  const {errorText, problemText} = useErrorText();
  const {number} = useFormats();
  const [change, {isLoading, data: saved}] = useChangeEventMutation();
  // `event` is read again after a change, and the next press may come sooner than that.
  const {
    id: eventId,
    hallLayout,
    version,
  } = saved?.version > event.version ? saved : event;
  const resize = (side, size) =>
    change({eventId, version, hallLayout: {...hallLayout, [side]: size}})
      .unwrap()
      .catch(error =>
        toast.error(problemText(error.fields?.hallLayout) ?? errorText(error)),
      );

  return (
    <Row style={styles.sides}>
      {Object.entries(LABELS).map(([side, key]) => {
        const [name, size] = [t(key), hallLayout[side]];
        return (
          <View key={side} role="group" aria-label={name} style={styles.side}>
            <Text weight={600}>{name}</Text>
            <IconButton
              variant="tonal"
              icon={MinusIcon}
              label={t('stands.plan.fewer', {name})}
              disabled={isLoading || size <= HALL_SIDE.min}
              onPress={() => resize(side, size - 1)}
            />
            <Text variant="rowTitle" role="status">
              {number(size)}
            </Text>
            <IconButton
              variant="tonal"
              icon={PlusIcon}
              label={t('stands.plan.more', {name})}
              disabled={isLoading || size >= HALL_SIDE.max}
              onPress={() => resize(side, size + 1)}
            />
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  sides: {columnGap: space.xxxl},
  side: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
});
