import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import {ROOM_LIMITS} from '@exhibition/rules/rooms';
import Button from '../../../components/ui/Button';
import Select from '../../../components/ui/Select';
import Text from '../../../components/ui/Text';
import useAttempt from '../../../hooks/useAttempt';
import useFormats from '../../../hooks/useFormats';
import useTime from '../../../hooks/useTime';
import {colors, space} from '../../../theme';

const {min, max} = ROOM_LIMITS.breakoutSize;
const SIZES = Array.from({length: max - min + 1}, (_, n) => min + n);
const TIMERS = [1, 2, 5, 10, 15, 20, 30, 45, 60];

export default function BreakoutTools({client, state}) {
  const {t} = useTranslation();
  const {number} = useFormats();
  const {attempt} = useAttempt();
  const {format} = useTime();
  const [size, setSize] = useState(max);
  const {breakoutSizes, breakoutsEndAt} = state;
  const timers = [
    {value: 0, label: t('rooms.breakout.noTimer')},
    ...TIMERS.map(minutes => ({
      value: minutes,
      label: t('rooms.breakout.minutes', {minutes}),
    })),
  ];
  return (
    <View style={styles.tools}>
      <Text heading={3} variant="rowTitle">
        {t('rooms.breakout.title')}
      </Text>
      <Select
        label={t('rooms.breakout.size')}
        value={size}
        options={SIZES.map(value => ({
          value,
          label: number(value),
        }))}
        onChange={setSize}
      />
      <Button
        variant="tonal"
        icon={PlusIcon}
        label={t('rooms.breakout.add')}
        disabled={breakoutSizes.length >= ROOM_LIMITS.breakouts}
        onPress={() => attempt(client.split(size))}
      />
      {breakoutSizes.length > 0 && (
        <>
          <Select
            label={t('rooms.breakout.timer')}
            value={breakoutsEndAt ? undefined : 0}
            placeholder={
              breakoutsEndAt &&
              t('rooms.breakout.until', {time: format(breakoutsEndAt, 'time')})
            }
            options={timers}
            onChange={minutes => attempt(client.setTimer(minutes))}
          />
          <Button
            label={t('rooms.breakout.gather')}
            onPress={() => attempt(client.gather())}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    gap: space.md,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
