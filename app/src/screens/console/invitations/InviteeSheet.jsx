import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Sheet from '../../../components/ui/Sheet';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import InviteeForm from './InviteeForm';

export default function InviteeSheet({eventId, invitation, onClose}) {
  const {t} = useTranslation('console');
  const [isDirty, setDirty] = useState(false);
  const unlessTyping = useLeaveGuard(isDirty);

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
