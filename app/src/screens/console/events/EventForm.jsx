import {useFormikContext} from 'formik';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  EVENT_STATUSES,
  newEventInput,
  scheduleProblems,
} from '@exhibition/rules/events';
import {LANGUAGES, LANGUAGE_NAMES} from '@exhibition/rules/languages';
import {TEXT_LIMITS} from '@exhibition/rules/limits';
import {LANGUAGE_OPTIONS} from '../../../components/languageOptions';
import Card from '../../../components/ui/Card';
import Checkbox from '../../../components/ui/Checkbox';
import ChoiceRow from '../../../components/ui/ChoiceRow';
import Form from '../../../components/ui/Form';
import FormField from '../../../components/ui/FormField';
import FormSelect from '../../../components/ui/FormSelect';
import Select from '../../../components/ui/Select';
import SubmitButton from '../../../components/ui/SubmitButton';
import Text from '../../../components/ui/Text';
import useFormField from '../../../components/ui/useFormField';
import useZoneOptions from '../../../hooks/useZoneOptions';
import {space} from '../../../theme';
import Row from '../parts/Row';
import {inputOf, readTime} from './eventValues';
import TimeField from './TimeField';

function Times({values: {timezone, startsAt}}) {
  const {t} = useTranslation('console');
  const start = readTime(startsAt, timezone).instant;
  const zones = useZoneOptions(timezone, start);
  const time = (name, hint) => (
    <TimeField
      name={name}
      zone={timezone}
      label={t(`events.form.${name}`)}
      hint={hint}
    />
  );
  return (
    <Card title={t('events.form.when')}>
      <FormSelect
        name="timezone"
        label={t('events.form.timezone')}
        hint={t('events.form.timezoneHint')}
        options={zones}
      />
      <Row share={260}>
        {time('startsAt', t('events.form.startsHint'))}
        {time('endsAt', t('events.form.endsHint'))}
      </Row>
      {time('opensAt', t('events.form.opensHint'))}
      <FormField
        name="meetingMinutes"
        kind="number"
        label={t('meetings.length')}
        hint={t('meetings.lengthHint')}
      />
    </Card>
  );
}

function Status() {
  const {t} = useTranslation('console');
  const {value, onChange} = useFormField('status');
  return (
    <Card title={t('events.form.status')}>
      <View
        role="radiogroup"
        aria-label={t('events.form.status')}
        style={styles.choices}>
        {EVENT_STATUSES.map(status => (
          <ChoiceRow
            key={status}
            label={t(`events.status.${status}.name`)}
            description={t(`events.status.${status}.meaning`)}
            selected={status === value}
            onPress={() => onChange(status)}
          />
        ))}
      </View>
    </Card>
  );
}

function Languages() {
  const {t} = useTranslation('console');
  const {value, onChange} = useFormField('languages');
  const [main, ...others] = value.split(',');
  const set = (first, rest) =>
    onChange([first, ...rest.filter(tag => tag !== first)].join());
  return (
    <Card title={t('events.form.languages')}>
      <Select
        label={t('events.form.mainLanguage')}
        hint={t('events.form.mainLanguageHint')}
        value={main}
        options={LANGUAGE_OPTIONS}
        onChange={tag => set(tag, others)}
      />
      <Text variant="label">{t('events.form.otherLanguages')}</Text>
      <Row share={140}>
        {LANGUAGES.filter(tag => tag !== main).map(tag => (
          <Checkbox
            key={tag}
            label={LANGUAGE_NAMES[tag]}
            checked={others.includes(tag)}
            onChange={checked =>
              set(
                main,
                checked
                  ? [...others, tag]
                  : others.filter(other => other !== tag),
              )
            }
          />
        ))}
      </Row>
    </Card>
  );
}

function Fields({onEdit}) {
  const {t} = useTranslation('console');
  const {values} = useFormikContext();
  const report = useEffectEvent(onEdit);
  useEffect(() => report(values), [values]);

  return (
    <>
      <Card>
        <FormField
          name="name"
          label={t('events.form.name')}
          limit={TEXT_LIMITS.eventName}
        />
      </Card>
      <Times values={values} />
      <Status />
      <Card title={t('events.form.hall')}>
        <Text color="muted">{t('events.form.hallHint')}</Text>
        <Row share={140}>
          <FormField
            name="hallLayout.width"
            kind="number"
            label={t('events.form.hallWidth')}
          />
          <FormField
            name="hallLayout.height"
            kind="number"
            label={t('events.form.hallDepth')}
          />
        </Row>
      </Card>
      <Languages />
    </>
  );
}

/** `onEdit` hears of what is typed, and `onSubmit` gets the event as the server takes it. */
export default function EventForm({
  initialValues,
  submitLabel,
  notice,
  onEdit,
  onSubmit,
}) {
  return (
    <Form
      schema={newEventInput}
      initialValues={initialValues}
      prepare={inputOf}
      check={scheduleProblems}
      onSubmit={onSubmit}>
      <Fields onEdit={onEdit} />
      {notice}
      <SubmitButton label={submitLabel} />
    </Form>
  );
}

const styles = StyleSheet.create({choices: {gap: space.sm}});
