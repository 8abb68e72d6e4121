import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import {attends, spanOf} from '@exhibition/rules/meetings';
import {daySpan, overlaps, shiftsOf, toSpan} from '@exhibition/rules/slots';
import {HOUR, MINUTE} from '@exhibition/rules/time';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {colors, radii, sizes, space, tones} from '../../../theme';
import {otherSide} from '../parts/otherSide';
import useMeetingTime from '../parts/useMeetingTime';

const spanOfMeeting = ({chosenSlot, minutes}) => spanOf(chosenSlot, minutes);

/** The starts of the day's hours from the first of `spans` to the last, or of office hours. */
function hoursAround(spans, day) {
  const office = {start: day.start + 9 * HOUR, end: day.start + 17 * HOUR};
  const used = spans.filter(span => overlaps(span, day));
  const shown = used.length > 0 ? used : [office];
  const range = {
    start: Math.min(...shown.map(({start}) => start)),
    end: Math.max(...shown.map(({end}) => end)),
  };
  const hours = [];
  for (let start = day.start; start < day.end; start += HOUR) {
    if (overlaps({start, end: start + HOUR}, range)) {
      hours.push(start);
    }
  }
  return hours;
}

/** A column for each of `team`: white while they work, with their meetings and blocked times. */
export default function Timetable({team, meetings, day, onOpen}) {
  const {t} = useTranslation();
  const {event} = useCurrentEvent();
  const time = useMeetingTime();
  const {fontScale} = useWindowDimensions();
  const whole = daySpan(day, time.zone);
  const hours = hoursAround(
    [
      ...meetings.map(spanOfMeeting),
      ...team
        .filter(member => member.hours.length > 0)
        .flatMap(member => shiftsOf(member, event, whole)),
    ],
    whole,
  );
  const range = {start: hours[0], end: hours.at(-1) + HOUR};

  // The shortest meeting is still tall enough for a thumb.
  const shortest = Math.min(30, ...meetings.map(({minutes}) => minutes));
  const scale = (sizes.field * fontScale) / (shortest * MINUTE);
  // Text grows only as far as the grid does, and a browser reports no scale.
  const toScale = {maxFontSizeMultiplier: fontScale};
  const head = {height: sizes.target * fontScale};
  const hourRow = {height: HOUR * scale};
  function place({start, end}) {
    const from = Math.max(start, range.start);
    return {
      top: (from - range.start) * scale,
      height: (Math.min(end, range.end) - from) * scale,
    };
  }
  const inRange = span => overlaps(span, range);

  function entry(meeting, member) {
    const {name} = otherSide(meeting, member.userId);
    const hoursText = time.hoursText(meeting.chosenSlot, meeting.minutes);
    return (
      <Tappable
        key={meeting.id}
        onNavy
        label={t('meetings.team.entry', {
          name,
          time: hoursText,
          host: member.name,
        })}
        onPress={() => onOpen(meeting)}
        style={[styles.span, styles.meeting, place(spanOfMeeting(meeting))]}>
        <Text
          userText
          variant="pill"
          color="onPrimary"
          numberOfLines={1}
          {...toScale}>
          {name}
        </Text>
        <Text
          variant="tag"
          color="onPrimaryMuted"
          numberOfLines={1}
          {...toScale}>
          {hoursText}
        </Text>
      </Tappable>
    );
  }

  const column = member => (
    <View key={member.userId} style={styles.column}>
      <View style={[styles.head, head]}>
        <Text userText centered variant="pill" numberOfLines={2} {...toScale}>
          {member.name}
        </Text>
      </View>
      <View style={styles.offDuty}>
        {shiftsOf(member, event, whole)
          .filter(inRange)
          .map(span => (
            <View
              key={span.start}
              style={[styles.span, styles.shift, place(span)]}
            />
          ))}
        {hours.map(hour => (
          <View key={hour} style={[styles.hour, hourRow]} />
        ))}
        {member.blocks
          .map(toSpan)
          .filter(inRange)
          .map((span, index) => (
            <View key={index} style={[styles.span, styles.block, place(span)]}>
              <Text variant="tag" color="warning" {...toScale}>
                {t('meetings.team.blocked')}
              </Text>
            </View>
          ))}
        {meetings
          .filter(
            one => attends(one, member.userId) && inRange(spanOfMeeting(one)),
          )
          .map(meeting => entry(meeting, member))}
      </View>
    </View>
  );

  return (
    <View style={styles.table}>
      <View>
        <View style={head} />
        {hours.map(hour => (
          <View key={hour} style={[styles.hour, styles.scale, hourRow]}>
            <Text variant="tag" color="muted" {...toScale}>
              {time.format(hour, 'time')}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView horizontal focusable contentContainerStyle={styles.columns}>
        {team.map(column)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  scale: {paddingHorizontal: space.sm, paddingTop: 2},
  columns: {flexGrow: 1},
  column: {
    flexGrow: 1,
    width: 140,
    borderStartWidth: 1,
    borderColor: colors.border,
  },
  head: {justifyContent: 'center', paddingHorizontal: space.xs},
  offDuty: {backgroundColor: tones.neutral.fill},
  hour: {borderTopWidth: 1, borderColor: colors.chip},
  span: {position: 'absolute', start: 0, end: 0, overflow: 'hidden'},
  shift: {backgroundColor: colors.surface},
  block: {padding: space.sm, backgroundColor: tones.warning.fill},
  meeting: {
    justifyContent: 'center',
    marginHorizontal: 2,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.sm,
    backgroundColor: colors.primary,
  },
});
