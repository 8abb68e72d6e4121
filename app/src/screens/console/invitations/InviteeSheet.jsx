import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {confirm} from '../../../components/ui/confirm';
import Sheet from '../../../components/ui/Sheet';
import useCloseWarning from '../parts/useCloseWarning';
import InviteeForm from './InviteeForm';

export default function InviteeSheet({eventId, invitation, onClose}) {
  const {t} = useTranslation('console');
  const navigation = useNavigation();
  const [isDirty, setDirty] = useState(false);
  useCloseWarning(isDirty);

  async function unlessTyping(leave) {
    const mayClose =
      !isDirty ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        danger: true,
      }));
    if (mayClose) {
      leave();
    }
  }

  usePreventRemove(isDirty, ({data}) =>
    unlessTyping(() => navigation.dispatch(data.action)),
  );

  return (
    <Sheet
      visible
      onClose={() => unlessTyping(onClose)}
      title={t(
        invitation
          ? 'events.invitations.correct'
          : 'events.invitations.inviteOne',
      )}>
      <InviteeForm
        eventId={eventId}
        invitation={invitation}
        onDirtyChange={setDirty}
        onSaved={onClose}
      />
    </Sheet>
  );
}
