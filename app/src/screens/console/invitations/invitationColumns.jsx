import {StyleSheet, View} from 'react-native';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';
import IconButton from '../../../components/ui/IconButton';
import StatusPill from '../../../components/ui/StatusPill';
import Text from '../../../components/ui/Text';

const STATUS_TONES = {sent: 'warning', accepted: 'success', revoked: 'danger'};

const credentialsState = ({mailState, credentialsAt}) =>
  mailState ?? (credentialsAt ? 'issued' : 'none');

const note = text => (
  <Text variant="caption" color="muted" userText>
    {text}
  </Text>
);

export const invitationColumns = (t, onManage) => [
  {
    key: 'name',
    title: t('events.invitee.name'),
    flex: 3,
    render: ({name, email}) => (
      <View style={styles.person}>
        <Text weight={600} userText>
          {name}
        </Text>
        {note(email)}
      </View>
    ),
  },
  {
    key: 'role',
    title: t('events.invitee.role'),
    flex: 1.3,
    render: ({role}) => t(`events.role.${role}`),
  },
  {key: 'company', title: t('events.invitee.company'), flex: 2},
  {
    key: 'status',
    title: t('events.form.status'),
    flex: 2,
    render: ({status, locked}) => (
      <>
        <StatusPill
          label={t(`events.invitations.status.${status}`)}
          tone={STATUS_TONES[status]}
        />
        {locked && status !== 'revoked' && note(t('events.invitations.locked'))}
      </>
    ),
  },
  {
    key: 'credentials',
    title: t('events.credentials.title'),
    flex: 1.7,
    render(invitation) {
      const state = credentialsState(invitation);
      return (
        <Text color={state === 'failed' ? 'danger' : 'text'}>
          {t(`events.invitations.credentials.${state}`)}
        </Text>
      );
    },
  },
  {
    key: 'actions',
    title: t('common.actions'),
    width: 68,
    render: invitation => (
      <IconButton
        icon={EllipsisHorizontalIcon}
        label={t('events.invitations.manage', {email: invitation.email})}
        onPress={() => onManage(invitation)}
      />
    ),
  },
];

// Lets a long address wrap.
const styles = StyleSheet.create({person: {maxWidth: '100%'}});
