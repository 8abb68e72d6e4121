import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import BoltIcon from 'react-native-heroicons/outline/BoltIcon';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import IconButton from '../../../components/ui/IconButton';
import Pills from '../../../components/ui/Pills';
import QueryState from '../../../components/ui/QueryState';
import useBottomInset from '../../../hooks/useBottomInset';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {useChatCountsQuery} from '../../../store/chatInbox';
import {space} from '../../../theme';
import ConversationRow from './ConversationRow';
import useConversations from './useConversations';

function TeamFilters({filter, onChange}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {eventId} = useCurrentEvent();
  const number = useChatCountsQuery({eventId}).data?.unanswered;
  const options = [
    {value: 'all', label: t('chat.list.all')},
    {
      value: 'unanswered',
      label: number
        ? t('chat.list.unansweredCount', {number})
        : t('chat.list.unanswered'),
    },
    {value: 'mine', label: t('chat.list.mine')},
  ];
  return (
    <View style={styles.filters}>
      <View style={styles.fill}>
        <Pills
          scroll
          label={t('chat.list.show')}
          options={options}
          value={filter}
          onChange={onChange}
        />
      </View>
      <IconButton
        variant="tonal"
        icon={BoltIcon}
        label={t('chat.replies.title')}
        onPress={() => navigation.navigate('SavedReplies')}
      />
    </View>
  );
}

export default function ConversationList({search, openId, onOpen}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {exhibitorId} = useCurrentEvent();
  const bottomInset = useBottomInset();
  const [filter, setFilter] = useState('all');
  const {query, rows, isSearch} = useConversations(filter, search);

  function emptyState() {
    if (isSearch) {
      return {
        icon: MagnifyingGlassIcon,
        title: t('common.ui.noMatches'),
        hint: t('common.ui.noMatchesHint'),
      };
    }
    if (filter === 'unanswered') {
      return {icon: CheckCircleIcon, title: t('chat.list.allAnswered')};
    }
    const none = {icon: ChatBubbleLeftRightIcon, title: t('chat.list.empty')};
    if (exhibitorId) {
      return {
        ...none,
        hint:
          filter === 'mine'
            ? t('chat.list.emptyMine')
            : t('chat.list.emptyTeam'),
      };
    }
    const action = {
      label: t('chat.list.toHall'),
      onPress: () => navigation.navigate('Hall'),
    };
    return {...none, hint: t('chat.list.emptyVisitor'), action};
  }

  return (
    <>
      {exhibitorId && <TeamFilters filter={filter} onChange={setFilter} />}
      <FlatList
        data={rows}
        renderItem={({item: {key, ...row}}) => (
          <ConversationRow {...row} openId={openId} onOpen={onOpen} />
        )}
        ListEmptyComponent={
          <QueryState
            query={query}
            skeleton="rows"
            isEmpty={() => true}
            empty={emptyState()}
          />
        }
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          {paddingBottom: bottomInset + space.lg},
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  filters: {
    flexDirection: 'row',
    gap: space.sm,
    paddingTop: space.lg,
    paddingHorizontal: space.lg,
  },
  content: {flexGrow: 1, gap: 10, padding: space.lg},
});
