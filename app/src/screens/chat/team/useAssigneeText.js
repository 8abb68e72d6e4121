import {useTranslation} from 'react-i18next';
import useSession from '../../../hooks/useSession';

/** Says who in the team answers a conversation. */
export default function useAssigneeText({assignee}) {
  const {t} = useTranslation();
  const {user} = useSession();
  if (!assignee) {
    return t('chat.team.unclaimed');
  }
  return assignee.userId === user?.id
    ? t('chat.team.yours')
    : t('chat.team.theirs', {name: assignee.name});
}
