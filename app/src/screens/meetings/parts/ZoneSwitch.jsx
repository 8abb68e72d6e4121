import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import {useDispatch} from 'react-redux';
import {toMillis} from '@exhibition/rules/time';
import Button from '../../../components/ui/Button';
import Icon from '../../../components/ui/Icon';
import Text from '../../../components/ui/Text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useTime from '../../../hooks/useTime';
import {clock} from '../../../services/clock';
import {showEventTime} from '../../../store/meetings';
import {colors, space} from '../../../theme';
import useMeetingTime from './useMeetingTime';

/** Names the zone of the times on screen, and switches between the viewer's and the event's. */
export default function ZoneSwitch({at}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {event} = useCurrentEvent();
  const own = useTime();
  const {inEventTime, zoneLabel} = useMeetingTime();
  const differs = [event.startsAt, event.endsAt].some(instant =>
    own.differsFrom(event.timezone, instant),
  );
  const zone = zoneLabel(at ?? Math.max(clock.now(), toMillis(event.startsAt)));
  return (
    <View style={styles.row}>
      <Icon icon={GlobeAltIcon} size={16} color={colors.muted} />
      <Text variant="caption" color="muted" style={styles.zone}>
        {zone}
      </Text>
      {differs && (
        <Button
          compact
          variant="text"
          label={t(
            inEventTime ? 'meetings.time.showOwn' : 'meetings.time.showEvent',
          )}
          onPress={() => dispatch(showEventTime(!inEventTime))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs + 2,
  },
  zone: {flexGrow: 1},
});
