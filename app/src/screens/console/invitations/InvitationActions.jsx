import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import {useDispatch} from 'react-redux';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import {confirm} from '../../../components/ui/confirm';
import Sheet from '../../../components/ui/Sheet';
import Text from '../../../components/ui/Text';
import {toast} from '../../../components/ui/toast';
import useErrorText from '../../../hooks/useErrorText';
import {useHealthQuery} from '../../../store/accounts';
import {
  issueCredentials,
  useInviteMutation,
  useRevokeInvitationMutation,
} from '../../../store/consoleInvitations';

/** What can be done for one person. `onIssued` gets a password or code to show. */
export default function InvitationActions({
  eventId,
  invitation,
  onCorrect,
  onIssued,
  onClose,
}) {
  const {t} = useTranslation('console');
  const {errorText} = useErrorText();
  const dispatch = useDispatch();
  const hasMail = useHealthQuery().data?.mail;
  const [revokeInvitation] = useRevokeInvitationMutation();
  const [invite] = useInviteMutation();
  const [running, setRunning] = useState();
  const [notice, setNotice] = useState();
  const {id, email, name, status, credentialsAt} = invitation;
  const reissue = Boolean(credentialsAt);

  const ask = (subject, confirmLabel) =>
    confirm({
      title: t(`events.invitations.confirm.${subject}.title`),
      message: t(`events.invitations.confirm.${subject}.message`, {email}),
      confirmLabel,
      danger: true,
    });

  function finish(message) {
    toast.success(message);
    onClose();
  }

  async function issue(send) {
    if (reissue && !(await ask('reissue', t('accounts.reissue.confirm')))) {
      return;
    }
    const {
      items: [item],
    } = await dispatch(
      issueCredentials(eventId, {invitationIds: [id], reissue, send}),
    );
    // A colleague has revoked the invitation meanwhile if there is no item.
    const refused = item ? item.refused : 'revoked';
    if (refused) {
      setNotice({
        tone: 'warning',
        message: t(`events.invitations.refused.${refused}`),
      });
    } else if (send) {
      finish(t('events.invitations.mailed'));
    } else if (item.password || item.code) {
      onIssued(item);
    } else {
      setNotice({tone: 'info', message: t('events.invitations.hasPassword')});
    }
  }

  async function revoke() {
    if (await ask('revoke', t('events.invitations.confirm.revoke.confirm'))) {
      await revokeInvitation({eventId, id}).unwrap();
      finish(t('events.invitations.revoked'));
    }
  }

  async function reinstate() {
    await invite({eventId, email}).unwrap();
    finish(t('events.invitations.reinstated'));
  }

  const kind = reissue ? 'reissue' : 'issue';
  const actions =
    status === 'revoked'
      ? [['reinstate', ArrowPathIcon, reinstate]]
      : [
          ['correct', PencilIcon, onCorrect],
          hasMail && [`${kind}ByMail`, EnvelopeIcon, () => issue('mail')],
          [kind, KeyIcon, () => issue()],
          ['revoke', NoSymbolIcon, revoke],
        ].filter(Boolean);

  async function run(action, work) {
    setNotice(undefined);
    setRunning(action);
    try {
      await work();
    } catch (error) {
      setNotice({tone: 'danger', message: errorText(error)});
    } finally {
      setRunning(undefined);
    }
  }

  return (
    <Sheet visible onClose={onClose} title={name}>
      <Text color="muted" userText>
        {email}
      </Text>
      {notice && <Banner {...notice} />}
      {actions.map(([action, icon, work]) => (
        <Button
          key={action}
          icon={icon}
          variant={action === 'revoke' ? 'danger' : 'tonal'}
          label={t(`events.invitations.${action}`)}
          busy={running === action}
          disabled={Boolean(running) && running !== action}
          onPress={() => run(action, work)}
        />
      ))}
    </Sheet>
  );
}
