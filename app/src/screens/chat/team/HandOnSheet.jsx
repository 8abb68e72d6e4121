import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ChoiceRow from '../../../components/ui/ChoiceRow';
import QueryState from '../../../components/ui/QueryState';
import Sheet from '../../../components/ui/Sheet';
import {toast} from '../../../components/ui/toast';
import useErrorText from '../../../hooks/useErrorText';
import useSession from '../../../hooks/useSession';
import {
  useAssignConversationMutation,
  useStandTeamQuery,
} from '../../../store/chatInbox';
import {space} from '../../../theme';

export default function HandOnSheet({conversation, onClose}) {
  const {t} = useTranslation();
  const {errorText} = useErrorText();
  const {user} = useSession();
  const {eventId, exhibitorId, id: conversationId, assignee} = conversation;
  const team = useStandTeamQuery({eventId, exhibitorId});
  const [assign] = useAssignConversationMutation();
  const title = t('chat.team.whoAnswers');

  const handTo = assigneeId =>
    assign({eventId, conversationId, assigneeId})
      .unwrap()
      .then(onClose, failure => toast.error(errorText(failure)));

  return (
    <Sheet visible title={title} onClose={onClose}>
      <QueryState query={team} skeleton="rows">
        {({items}) => (
          <View role="radiogroup" aria-label={title} style={styles.choices}>
            {items.map(({userId, name}) => (
              <ChoiceRow
                key={userId}
                label={userId === user?.id ? t('chat.team.you', {name}) : name}
                selected={userId === assignee?.userId}
                onPress={() => handTo(userId)}
              />
            ))}
            <ChoiceRow
              label={t('chat.team.anyone')}
              description={t('chat.team.anyoneHint')}
              selected={!assignee}
              onPress={() => handTo(null)}
            />
          </View>
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({choices: {gap: space.sm}});
