import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AdjustmentsHorizontalIcon from 'react-native-heroicons/outline/AdjustmentsHorizontalIcon';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import RectangleStackIcon from 'react-native-heroicons/outline/RectangleStackIcon';
import IconButton from '../../../components/ui/IconButton';
import SearchBox from '../../../components/ui/SearchBox';
import {leadsPath, useLeadsInfiniteQuery} from '../../../store/cardsLeads';
import ExportSheet from '../parts/ExportSheet';
import StackPage from '../../../components/StackPage';
import PagedPeople from '../parts/PagedPeople';
import useSearch from '../useSearch';
import LeadFilters from './LeadFilters';
import LeadRow from './LeadRow';
import StaffOnly from './StaffOnly';
import useRereading from './useRereading';

function LeadList({stand}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {q, box} = useSearch();
  const [chosen, setChosen] = useState({});
  const [sheet, setSheet] = useState();
  const filter = {...chosen, q};
  const query = useLeadsInfiniteQuery({...stand, filter}, useRereading());
  const count = query.data?.pages[0].total;
  const isNarrowed = Object.entries(filter).some(
    ([name, value]) => value && name !== 'sort',
  );
  const sheetProps = name => ({
    visible: sheet === name,
    onClose: () => setSheet(undefined),
  });

  const actions = (
    <>
      <IconButton
        variant="onNavy"
        icon={AdjustmentsHorizontalIcon}
        label={t('cards.leads.filter')}
        onPress={() => setSheet('filter')}
      />
      {count > 0 && (
        <IconButton
          variant="onNavy"
          icon={ArrowDownTrayIcon}
          label={t('cards.leads.export')}
          onPress={() => setSheet('export')}
        />
      )}
    </>
  );
  const empty = isNarrowed
    ? {
        icon: MagnifyingGlassIcon,
        title: t('common.ui.noMatches'),
        hint: t('cards.leads.noMatchesHint'),
      }
    : {
        icon: RectangleStackIcon,
        title: t('cards.leads.empty'),
        hint: t('cards.leads.emptyHint'),
      };

  return (
    <StackPage
      title={t('cards.leads.title')}
      subtitle={count > 0 && t('cards.leads.count', {count})}
      actions={actions}
      search={<SearchBox onNavy label={t('cards.directory.search')} {...box} />}
      scroll={false}>
      <PagedPeople
        query={query}
        empty={empty}
        header={
          <LeadFilters
            stand={stand}
            chosen={chosen}
            onChange={setChosen}
            {...sheetProps('filter')}
          />
        }
        renderItem={({item}) => (
          <LeadRow
            lead={item}
            onPress={() =>
              navigation.navigate('Lead', {userId: item.card.userId})
            }
          />
        )}
      />
      <ExportSheet
        {...sheetProps('export')}
        title={t('cards.leads.export')}
        hint={t(
          isNarrowed ? 'cards.leads.exportFiltered' : 'cards.leads.exportAll',
        )}
        types={['xlsx', 'csv']}
        path={leadsPath(stand)}
        params={filter}
        name="leads"
      />
    </StackPage>
  );
}

export default function Leads() {
  return <StaffOnly>{stand => <LeadList stand={stand} />}</StaffOnly>;
}
