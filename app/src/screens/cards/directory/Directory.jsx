import {useTranslation} from 'react-i18next';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import NotLiveBanner from '../../../components/NotLiveBanner';
import Banner from '../../../components/ui/Banner';
import SearchBox from '../../../components/ui/SearchBox';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {
  useChangeCardMutation,
  useDirectoryInfiniteQuery,
  useOwnCardQuery,
} from '../../../store/cards';
import StackPage from '../../../components/StackPage';
import PagedPeople from '../parts/PagedPeople';
import useAttempt from '../../../hooks/useAttempt';
import useSearch from '../useSearch';
import ListedPerson from './ListedPerson';
import ListHeading from './ListHeading';
import Suggestions from './Suggestions';

const renderPerson = ({item}) => <ListedPerson person={item} />;

export default function Directory() {
  const {t} = useTranslation();
  const {attempt} = useAttempt();
  const {eventId, role} = useCurrentEvent();
  const {q, box} = useSearch();
  const query = useDirectoryInfiniteQuery({eventId, q});
  const {data: card} = useOwnCardQuery({eventId});
  const [change] = useChangeCardMutation();

  const join = {
    label: t('cards.directory.join'),
    onPress: () => attempt(change({eventId, listed: true}).unwrap()),
  };
  const header = !q && card && (
    <>
      {!card.listed && role !== 'exhibitor' && (
        <Banner message={t('cards.directory.unlisted')} action={join} />
      )}
      <Suggestions interests={card.interests} />
      <ListHeading title={t('cards.directory.everyone')} />
    </>
  );
  const empty = q
    ? {
        icon: MagnifyingGlassIcon,
        title: t('common.ui.noMatches'),
        hint: t('cards.directory.noMatchesHint'),
      }
    : {
        icon: UserGroupIcon,
        title: t('cards.directory.empty'),
        hint: t('cards.directory.noMatchesHint'),
      };

  return (
    <StackPage
      title={t('cards.directory.title')}
      search={<SearchBox onNavy label={t('cards.directory.search')} {...box} />}
      notice={<NotLiveBanner />}
      width="text"
      scroll={false}>
      <PagedPeople
        query={query}
        renderItem={renderPerson}
        header={header}
        empty={empty}
      />
    </StackPage>
  );
}
