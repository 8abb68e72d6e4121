import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';
import {dotted} from '@exhibition/rules/formats';
import {LANGUAGE_NAMES} from '@exhibition/rules/languages';
import {MEETING_LIMITS, meetingRequestInput} from '@exhibition/rules/meetings';
import Form from '../../../components/ui/Form';
import FormField from '../../../components/ui/FormField';
import Tag from '../../../components/ui/Tag';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import {
  useRequestMeetingMutation,
  useStaffingQuery,
} from '../../../store/meetings';
import {useStandQuery} from '../../../store/stands';
import SlotPicker from './SlotPicker';

export default function Request({route, navigation}) {
  const {t} = useTranslation();
  const exhibitorId = route.params.standId;
  const {eventId, event} = useCurrentEvent();
  const {data: stand} = useStandQuery({eventId, exhibitorId});
  const {data: staffing} = useStaffingQuery({eventId, exhibitorId});
  const [request, {data: sent}] = useRequestMeetingMutation();
  const [isDirty, setDirty] = useState(false);
  useLeaveGuard(isDirty && !sent);

  // After the render in which the guard stands down.
  useEffect(() => {
    if (sent) {
      navigation.replace('Meeting', {meetingId: sent.id});
    }
  }, [sent, navigation]);

  const languages = staffing?.languages.map(tag => LANGUAGE_NAMES[tag]) ?? [];
  return (
    <Form
      style={styles.page}
      schema={meetingRequestInput}
      initialValues={{exhibitorId, slots: [], topic: ''}}
      onDirtyChange={setDirty}
      onSubmit={values => request({eventId, ...values}).unwrap()}>
      <SlotPicker
        isWithStand
        title={t('meetings.request.title')}
        subtitle={stand?.companyName}
        source={{exhibitorId}}
        minutes={event.meetingMinutes}
        theirZone={staffing?.zone}
        submitLabel={t('meetings.request.send')}>
        {languages.length > 0 && (
          <Tag
            tone="brand"
            icon={LanguageIcon}
            label={t('meetings.request.speaks', {
              languages: dotted(languages),
            })}
          />
        )}
        <FormField
          name="topic"
          label={t('meetings.request.topic')}
          limit={MEETING_LIMITS.topic}
        />
      </SlotPicker>
    </Form>
  );
}

const styles = StyleSheet.create({page: {flex: 1}});
