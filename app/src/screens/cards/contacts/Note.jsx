import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {CARD_LIMITS, noteInput} from '@exhibition/rules/cards';
import {validate} from '@exhibition/rules/schema';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import TextField from '../../../components/ui/TextField';
import {toast} from '../../../components/ui/toast';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useErrorText from '../../../hooks/useErrorText';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import useOnline from '../../../hooks/useOnline';
import {writeNote} from '../../../store/cardsNotes';

/** The private note on a contact. It follows other devices until something is typed here. */
export default function Note({contact}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {problemText} = useErrorText();
  const {eventId} = useCurrentEvent();
  const isOnline = useOnline();
  const [draft, setDraft] = useState();
  const {note, base} = draft ?? {note: contact.note, base: contact.note};
  const {value, fields} = validate(noteInput, {note, base});
  const isEdited = note !== base;
  useLeaveGuard(isEdited);

  async function save() {
    try {
      await dispatch(
        writeNote({eventId, userId: contact.card.userId, ...value}),
      );
      setDraft(latest =>
        latest === draft ? undefined : {...latest, base: value.note},
      );
      toast.success(t('cards.note.saved'));
    } catch {
      toast.error(t('cards.note.noRoom'));
    }
  }

  return (
    <Card>
      <TextField
        multiline
        label={t('cards.note.title')}
        hint={t(
          contact.isUnsent && !isOnline
            ? 'cards.note.waiting'
            : 'cards.note.hint',
        )}
        limit={CARD_LIMITS.note}
        error={isEdited ? problemText(fields?.note) : undefined}
        value={note}
        onChangeText={text => setDraft({note: text, base})}
      />
      <Button
        compact
        label={t('cards.note.save')}
        disabled={!isEdited || !value}
        onPress={save}
      />
    </Card>
  );
}
