import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {inviteeInput, inviteeProblems} from '@exhibition/rules/invitations';
import {mergeEdits} from '@exhibition/rules/merge';
import {LANGUAGE_OPTIONS} from '../../../components/languageOptions';
import Form from '../../../components/ui/Form';
import FormField from '../../../components/ui/FormField';
import FormSelect from '../../../components/ui/FormSelect';
import SubmitButton from '../../../components/ui/SubmitButton';
import {toast} from '../../../components/ui/toast';
import {
  useCorrectInvitationMutation,
  useInviteMutation,
  useLazyInvitationsQuery,
} from '../../../store/consoleInvitations';
import {roleOptions} from '../parts/options';

const valuesOf = ({
  email = '',
  name = '',
  role = 'visitor',
  company = '',
  locale,
} = {}) => ({
  email,
  name,
  role,
  company,
  locale: locale ?? '',
});

const inputOf = values => ({...values, locale: values.locale || null});

/** Invites one person, or corrects `invitation`. */
export default function InviteeForm({
  eventId,
  invitation,
  onDirtyChange,
  onSaved,
}) {
  const {t} = useTranslation('console');
  const [invite] = useInviteMutation();
  const [correct] = useCorrectInvitationMutation();
  const [search] = useLazyInvitationsQuery();
  const [base, setBase] = useState(invitation);
  const [initialValues] = useState(valuesOf(invitation));
  const hasEntered = base?.status === 'accepted';

  async function joinColleague(input, form) {
    const {items} = await search({eventId, q: base.email}).unwrap();
    const latest = items.find(({id}) => id === base.id);
    if (latest) {
      const {merged} = mergeEdits(
        valuesOf(base),
        valuesOf(input),
        valuesOf(latest),
      );
      await form.setValues(merged);
      setBase(latest);
    }
    return Boolean(latest);
  }

  async function save(input, form) {
    const {error} = await (base
      ? correct({eventId, id: base.id, version: base.version, ...input})
      : invite({eventId, ...input}));
    if (error) {
      const isMerged =
        error.error === 'stale_version' && (await joinColleague(input, form));
      throw {...error, isMerged};
    }
    toast.success(
      t(base ? 'events.invitations.corrected' : 'events.invitations.invited'),
    );
    onSaved();
  }

  function describeError({error, isMerged}) {
    if (isMerged) {
      return t('common.merged');
    }
    return error === 'duplicate_request'
      ? t('events.invitations.alreadyInvited')
      : undefined;
  }

  return (
    <Form
      schema={inviteeInput}
      initialValues={initialValues}
      prepare={inputOf}
      check={inviteeProblems}
      describeError={describeError}
      onDirtyChange={onDirtyChange}
      onSubmit={save}>
      <FormField
        name="email"
        kind="email"
        autoComplete="off"
        label={t('events.invitee.email')}
        disabled={hasEntered}
        hint={
          base &&
          t(
            hasEntered
              ? 'events.invitations.addressFixed'
              : 'events.invitations.addressHint',
          )
        }
      />
      <FormField
        name="name"
        autoComplete="off"
        label={t('events.invitee.name')}
      />
      <FormSelect
        name="role"
        label={t('events.invitee.role')}
        options={roleOptions(t)}
      />
      <FormField
        name="company"
        autoComplete="off"
        label={t('events.invitee.company')}
        hint={t('events.invitations.companyHint')}
        submits
      />
      <FormSelect
        name="locale"
        label={t('events.invitee.locale')}
        options={[
          {value: '', label: t('events.invitations.eventLanguage')},
          ...LANGUAGE_OPTIONS,
        ]}
      />
      <SubmitButton
        label={t(base ? 'common.save' : 'events.invitations.invite')}
      />
    </Form>
  );
}
