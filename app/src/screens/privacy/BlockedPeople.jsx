import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import StackPage from '../../components/StackPage';
import Button from '../../components/ui/Button';
import QueryState from '../../components/ui/QueryState';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {useConversationSearchInfiniteQuery} from '../../store/chatInbox';
import {space} from '../../theme';
import PersonRow from '../cards/parts/PersonRow';
import useBlocking from '../chat/details/useBlocking';

function Blocked({conversation}) {
  const {t} = useTranslation();
  const {unblock} = useBlocking(conversation);
  const {peer} = conversation;
  return (
    <PersonRow
      card={{...peer, photoUrl: peer.logoUrl}}
      end={
        <Button
          compact
          variant="tonal"
          label={t('chat.block.undo')}
          onPress={unblock}
        />
      }
    />
  );
}

export default function BlockedPeople() {
  const {t} = useTranslation();
  const {eventId} = useCurrentEvent();
  const query = useConversationSearchInfiniteQuery({
    eventId,
    filter: 'blocked',
  });
  return (
    <StackPage title={t('privacy.blocked.title')} width="form">
      <QueryState
        query={query}
        skeleton="rows"
        isEmpty={({pages}) => pages[0].items.length === 0}
        empty={{
          icon: NoSymbolIcon,
          title: t('privacy.blocked.empty'),
          hint: t('privacy.blocked.emptyHint'),
        }}>
        {({pages}) => (
          <View style={styles.rows}>
            {pages
              .flatMap(page => page.items)
              .map(item => (
                <Blocked key={item.id} conversation={item} />
              ))}
          </View>
        )}
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('privacy.blocked.more')}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({rows: {gap: space.md}});
