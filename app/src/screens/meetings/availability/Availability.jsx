import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {availabilityInput} from '@exhibition/rules/meetings';
import {LANGUAGE_OPTIONS} from '../../../components/languageOptions';
import Card from '../../../components/ui/Card';
import Form from '../../../components/ui/Form';
import FormSelect from '../../../components/ui/FormSelect';
import QueryState from '../../../components/ui/QueryState';
import SubmitButton from '../../../components/ui/SubmitButton';
import {toast} from '../../../components/ui/toast';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import useSession from '../../../hooks/useSession';
import useZoneOptions from '../../../hooks/useZoneOptions';
import {
  useSaveAvailabilityMutation,
  useTeamAvailabilityQuery,
} from '../../../store/meetings';
import StackPage from '../../../components/StackPage';
import Blocks from './Blocks';
import Hours, {Ticks} from './Hours';

function AvailabilityForm({own: {zone, hours, weekdays, blocks, languages}}) {
  const {t} = useTranslation();
  const {eventId, event} = useCurrentEvent();
  const [save] = useSaveAvailabilityMutation();
  const zones = useZoneOptions(zone, event.startsAt);
  const [isDirty, setDirty] = useState(false);
  useLeaveGuard(isDirty);

  async function submit(values, {resetForm}) {
    await save({eventId, ...values}).unwrap();
    resetForm({values});
    toast.success(t('meetings.availability.saved'));
  }

  return (
    <Form
      style={styles.page}
      schema={availabilityInput}
      initialValues={{zone, hours, weekdays, blocks, languages}}
      enableReinitialize={!isDirty}
      onDirtyChange={setDirty}
      onSubmit={submit}>
      {({values}) => (
        <StackPage
          width="form"
          title={t('meetings.availability.title')}
          footer={<SubmitButton label={t('meetings.availability.save')} />}>
          <Hours>
            <FormSelect
              name="zone"
              label={t('meetings.availability.zone')}
              options={zones}
            />
          </Hours>
          <Blocks zone={values.zone} />
          <Card>
            <Ticks
              name="languages"
              label={t('meetings.availability.languages')}
              options={LANGUAGE_OPTIONS}
            />
          </Card>
        </StackPage>
      )}
    </Form>
  );
}

export default function Availability() {
  const {t} = useTranslation();
  const {eventId} = useCurrentEvent();
  const {user} = useSession();
  const query = useTeamAvailabilityQuery({eventId});
  const own = query.data?.items.find(({userId}) => userId === user?.id);
  return own ? (
    <AvailabilityForm own={own} />
  ) : (
    <StackPage width="form" title={t('meetings.availability.title')}>
      <QueryState query={query}>{() => null}</QueryState>
    </StackPage>
  );
}

const styles = StyleSheet.create({page: {flex: 1}});
