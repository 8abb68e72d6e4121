import {useTranslation} from 'react-i18next';
import {
  LEAD_LIMITS,
  tagsIn,
  typedLeadInput,
} from '@exhibition/rules/cardsLeads';
import Conflicts from '../../../components/Conflicts';
import SharedForm from '../../../components/SharedForm';
import Card from '../../../components/ui/Card';
import Field from '../../../components/ui/Field';
import FormField from '../../../components/ui/FormField';
import FormSelect from '../../../components/ui/FormSelect';
import SubmitButton from '../../../components/ui/SubmitButton';
import Text from '../../../components/ui/Text';
import {toast} from '../../../components/ui/toast';
import useFormField from '../../../components/ui/useFormField';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import {
  useChangeLeadMutation,
  useLeadChoicesQuery,
} from '../../../store/cardsLeads';
import Stars from './Stars';

const valuesOf = ({rating, tags, owner, note}) => ({
  rating,
  tags: tags.join(', '),
  ownerId: owner?.userId ?? '',
  note,
});

function Fields({team, isEdited, conflicts, settle}) {
  const {t} = useTranslation();
  const {value, onChange} = useFormField('rating');
  useLeaveGuard(isEdited);

  const labelOf = field => t(`cards.lead.field.${field}`);
  const owners = [
    {value: '', label: t('cards.lead.noOwner')},
    ...team.map(({userId, name}) => ({value: userId, label: name})),
  ];
  const show = (field, shown) =>
    field === 'ownerId'
      ? owners.find(owner => owner.value === shown)?.label
      : String(shown);

  return (
    <>
      <Field label={labelOf('rating')}>
        <Stars label={labelOf('rating')} value={value} onChange={onChange} />
      </Field>
      <FormField
        name="tags"
        label={labelOf('tags')}
        hint={t('cards.lead.tagsHint')}
      />
      <FormSelect name="ownerId" label={labelOf('ownerId')} options={owners} />
      <FormField
        name="note"
        label={labelOf('note')}
        multiline
        limit={LEAD_LIMITS.note}
      />
      <Conflicts {...{conflicts, settle, labelOf, show}} />
      <SubmitButton label={t('cards.lead.save')} />
    </>
  );
}

/** What a team adds to a lead. Colleagues can work on one at the same time. */
export default function LeadForm({stand, lead, reread}) {
  const {t} = useTranslation();
  const team =
    useLeadChoicesQuery(stand).data?.team ?? [lead.owner].filter(Boolean);
  const [change] = useChangeLeadMutation();

  const write = ({tags, ownerId, ...rest}) =>
    change({
      ...stand,
      userId: lead.card.userId,
      changes: {...rest, tags: tagsIn(tags), ownerId: ownerId || null},
    }).unwrap();

  return (
    <Card title={t('cards.lead.team')}>
      <Text color="muted">{t('cards.lead.teamHint')}</Text>
      <SharedForm
        schema={typedLeadInput}
        record={lead}
        onSaved={() => toast.success(t('cards.lead.saved'))}
        {...{valuesOf, write, reread}}>
        {state => <Fields team={team} {...state} />}
      </SharedForm>
    </Card>
  );
}
