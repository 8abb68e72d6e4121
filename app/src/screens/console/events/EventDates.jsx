import Text from '../../../components/ui/Text';
import useTime from '../../../hooks/useTime';

/** In the event's own zone, as its organiser typed them. */
export default function EventDates({event: {startsAt, endsAt, timezone}}) {
  const time = useTime(timezone);
  return (
    <>
      <Text>{time.formatRange(startsAt, endsAt)}</Text>
      <Text variant="caption" color="muted">
        {time.zoneLabel(startsAt)}
      </Text>
    </>
  );
}
