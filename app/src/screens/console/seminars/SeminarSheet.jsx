import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {mergeEdits} from '@exhibition/rules/merge';
import {
  SEMINAR_LIMITS,
  newSeminarInput,
  seminarProblems,
} from '@exhibition/rules/seminars';
import {LANGUAGE_OPTIONS} from '../../../components/languageOptions';
import TranslatedFields from '../../../components/TranslatedFields';
import Form from '../../../components/ui/Form';
import FormSelect from '../../../components/ui/FormSelect';
import Sheet from '../../../components/ui/Sheet';
import SubmitButton from '../../../components/ui/SubmitButton';
import useFormats from '../../../hooks/useFormats';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import {useAllStandsQuery} from '../../../store/consoleStands';
import {useSaveSeminarMutation} from '../../../store/seminarsConsole';
import TimeField from '../events/TimeField';
import Row from '../parts/Row';
import CrewFields from './CrewFields';
import {changesTo, inputOf, valuesOf} from './seminarValues';

const STALE = 'stale_version';

function StandField({eventId}) {
  const {t} = useTranslation('console');
  const {sortedBy} = useFormats();
  const stands = useAllStandsQuery({eventId}).data?.items ?? [];
  return (
    <FormSelect
      name="exhibitorId"
      label={t('seminars.form.stand')}
      hint={t('seminars.form.standHint')}
      options={[
        {value: '', label: t('seminars.form.noStand')},
        ...sortedBy(stands, stand => stand.companyName).map(stand => ({
          value: stand.id,
          label: stand.companyName,
        })),
      ]}
    />
  );
}

/** Changes `seminar`, or adds one if it has no `id`. `reread()` gives it as it now is. */
export default function SeminarSheet({
  event,
  seminar,
  reread,
  onSaved,
  onClose,
}) {
  const {t} = useTranslation('console');
  const [saveSeminar] = useSaveSeminarMutation();
  const [base, setBase] = useState(seminar);
  const [isDirty, setDirty] = useState(false);
  const unlessTyping = useLeaveGuard(isDirty);
  const form = useRef();
  const {id, version} = base;

  async function joinColleague() {
    const latest = await reread();
    const {merged} = mergeEdits(
      valuesOf(base, event),
      form.current.values,
      valuesOf(latest, event),
    );
    setBase(latest);
    form.current.setValues(merged);
  }

  async function save(input) {
    const data = id ? {...changesTo(base, input, event), version} : input;
    const {data: saved, error} = await saveSeminar({
      eventId: event.id,
      id,
      data,
    });
    if (error?.error === STALE) {
      await joinColleague();
    }
    if (error) {
      throw error;
    }
    onSaved(saved);
    onClose();
  }

  const text = (name, props) => ({
    name,
    label: t(`seminars.form.${name}`),
    limit: SEMINAR_LIMITS[name],
    ...props,
  });
  const time = (name, hint) => (
    <TimeField
      name={name}
      zone={event.timezone}
      label={t(`events.form.${name}`)}
      hint={hint}
    />
  );

  return (
    <Sheet
      visible
      onClose={() => unlessTyping(onClose)}
      title={
        id ? t('seminars.edit', {name: seminar.title}) : t('seminars.add')
      }>
      <Form
        innerRef={form}
        schema={newSeminarInput}
        initialValues={valuesOf(seminar, event)}
        prepare={values => inputOf(values, event)}
        check={seminarProblems}
        describeError={({error}) => error === STALE && t('common.merged')}
        onDirtyChange={setDirty}
        onSubmit={save}>
        <TranslatedFields
          languages={event.languages}
          fields={[
            text('title'),
            text('speakerText'),
            text('description', {multiline: true}),
          ]}
        />
        <Row share={220}>
          {time('startsAt', id && t('seminars.form.movedHint'))}
          {time('endsAt')}
        </Row>
        <FormSelect
          name="language"
          label={t('seminars.form.language')}
          options={LANGUAGE_OPTIONS}
        />
        <StandField eventId={event.id} />
        <CrewFields event={event} people={base.people} />
        <SubmitButton label={id ? t('common.save') : t('seminars.add')} />
      </Form>
    </Sheet>
  );
}
