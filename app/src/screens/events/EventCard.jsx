import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import {admits, opensAt, phaseAt} from '@exhibition/rules/events';
import Card from '../../components/ui/Card';
import StatusPill from '../../components/ui/StatusPill';
import Tag from '../../components/ui/Tag';
import Text from '../../components/ui/Text';
import useEntryErrorText from '../../hooks/useEntryErrorText';
import useServerNow from '../../hooks/useServerNow';
import useTime from '../../hooks/useTime';
import {colors, radii, sizes, space} from '../../theme';

const PHASE_TONES = {
  draft: 'neutral',
  upcoming: 'warning',
  live: 'success',
  ended: 'brand',
};

export default function EventCard({event, onPress}) {
  const {t} = useTranslation();
  const {startsAt, endsAt, timezone, role, locked} = event;
  const viewer = useTime();
  const onSite = useTime(timezone);
  const describe = useEntryErrorText();
  const now = useServerNow([opensAt(event), startsAt, endsAt]);
  const phase = phaseAt(event, now);
  const canOpen = locked || admits(event, role, now);
  const zonesDiffer = [startsAt, endsAt].some(instant =>
    viewer.differsFrom(timezone, instant),
  );

  return (
    <Card onPress={canOpen ? onPress : undefined} style={styles.card}>
      <View style={styles.facts}>
        <StatusPill
          label={t(`events.phase.${phase}`)}
          tone={PHASE_TONES[phase]}
        />
        {locked && (
          <Tag
            icon={LockClosedIcon}
            tone="warning"
            label={t('events.unlock.locked')}
          />
        )}
      </View>
      <Text userText variant="heading">
        {event.name}
      </Text>
      <View style={styles.facts}>
        <Tag
          icon={CalendarDaysIcon}
          label={viewer.formatRange(startsAt, endsAt)}
        />
        <Tag icon={GlobeAltIcon} label={viewer.zoneLabel(startsAt)} />
        <Tag icon={IdentificationIcon} label={t(`events.role.${role}`)} />
      </View>
      {zonesDiffer && (
        <Text variant="caption" color="muted">
          {t('events.picker.eventTime', {
            time: onSite.formatRange(startsAt, endsAt),
            zone: onSite.zoneLabel(startsAt),
          })}
        </Text>
      )}
      {canOpen ? (
        <View style={styles.action}>
          <Text variant="label" weight={600} color="primary" centered>
            {t(locked ? 'events.unlock.title' : 'events.picker.enter')}
          </Text>
        </View>
      ) : (
        <Text color="muted">
          {describe({error: 'event_not_open', opensAt: opensAt(event)})}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.xl},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  action: {
    justifyContent: 'center',
    minHeight: sizes.target,
    borderRadius: radii.md,
    backgroundColor: colors.tint,
  },
});
