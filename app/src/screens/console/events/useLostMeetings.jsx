import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {timeOf} from '@exhibition/rules/meetings';
import Button from '../../../components/ui/Button';
import Sheet from '../../../components/ui/Sheet';
import Text from '../../../components/ui/Text';
import useTime from '../../../hooks/useTime';
import {useLazyMeetingsOutsideQuery} from '../../../store/meetingsConsole';

/** `approve(changes)` lists, in `sheet`, the meetings that new times would cancel, and gives the answer. */
export default function useLostMeetings(event) {
  const {t} = useTranslation('console');
  const time = useTime(event.timezone);
  const [findOutside] = useLazyMeetingsOutsideQuery();
  const [question, setQuestion] = useState();

  async function approve({startsAt, endsAt}) {
    if (!startsAt && !endsAt) {
      return true;
    }
    const {items} = await findOutside({
      eventId: event.id,
      startsAt,
      endsAt,
    }).unwrap();
    return (
      items.length === 0 ||
      new Promise(resolve => setQuestion({items, resolve}))
    );
  }

  const answer = isApproved => () => {
    question.resolve(isApproved);
    setQuestion(undefined);
  };

  const sheet = question && (
    <Sheet
      visible
      title={t('meetings.lost.title', {number: question.items.length})}
      onClose={answer(false)}
      footer={
        <>
          <Button
            variant="danger"
            label={t('meetings.lost.confirm')}
            onPress={answer(true)}
          />
          <Button
            variant="secondary"
            label={t('meetings.lost.keep')}
            onPress={answer(false)}
          />
        </>
      }>
      <Text color="muted">{t('meetings.lost.intro')}</Text>
      {/* Focusable, so that a long list can be scrolled by keyboard. */}
      {question.items.map((meeting, index) => (
        <View key={meeting.id} focusable={index === 0}>
          <Text userText weight={600}>
            {t('meetings.lost.pair', {
              visitor: meeting.requesterName,
              stand: meeting.standName,
            })}
          </Text>
          <Text variant="caption" color="muted">
            {t(`meetings.lost.${meeting.status}`, {
              time: time.formatWithZone(timeOf(meeting)),
            })}
          </Text>
        </View>
      ))}
    </Sheet>
  );
  return {approve, sheet};
}
