import {useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import {positionLabel} from '@exhibition/rules/hall';
import {foldForSearch} from '@exhibition/rules/text';
import {MINUTE} from '@exhibition/rules/time';
import EmptyState from '../../../components/ui/EmptyState';
import Pills from '../../../components/ui/Pills';
import QueryState from '../../../components/ui/QueryState';
import SearchBox from '../../../components/ui/SearchBox';
import StatusPill from '../../../components/ui/StatusPill';
import useFormats from '../../../hooks/useFormats';
import {
  useAllStandsQuery,
  useDeleteStandMutation,
} from '../../../store/consoleStands';
import DeleteButton from '../parts/DeleteButton';
import Page from '../parts/Page';
import Pager from '../parts/Pager';
import Row from '../parts/Row';
import Table from '../parts/Table';
import usePaging from '../parts/usePaging';
import UnpublishButton from './UnpublishButton';
import {VIEWS} from './views';

const PAGE_SIZE = 50;

function StandTable({eventId, stands}) {
  const {t} = useTranslation('console');
  const {number} = useFormats();
  const [deleteStand] = useDeleteStandMutation();
  const {rows, pager} = usePaging(stands, PAGE_SIZE);

  const columns = [
    {key: 'companyName', title: t('stands.list.company'), flex: 2},
    {key: 'position', title: t('stands.plan.position'), render: positionLabel},
    {
      key: 'published',
      title: t('stands.list.state'),
      render: ({published}) => (
        <StatusPill
          tone={published ? 'success' : 'warning'}
          label={t(
            published
              ? 'stands.list.published'
              : 'stands.list.views.unpublished',
          )}
        />
      ),
    },
    {
      key: 'staffCount',
      title: t('stands.list.staff'),
      render: ({staffCount}) => number(staffCount),
    },
    {
      key: 'actions',
      title: t('common.actions'),
      width: 100,
      render: stand => (
        <Row>
          {stand.published && (
            <UnpublishButton eventId={eventId} stand={stand} />
          )}
          {stand.staffCount === 0 && (
            <DeleteButton
              name={stand.companyName}
              effect={t('stands.list.deleteEffect')}
              onDelete={() => deleteStand({eventId, id: stand.id})}
            />
          )}
        </Row>
      ),
    },
  ];

  if (stands.length === 0) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={t('app:common.ui.noMatches')}
      />
    );
  }
  return (
    <>
      <Pager {...pager} />
      <Table label={t('stands.list.title')} columns={columns} rows={rows} />
    </>
  );
}

export default function Stands({event: {id: eventId}}) {
  const {t} = useTranslation('console');
  const query = useAllStandsQuery(
    {eventId},
    {pollingInterval: MINUTE, refetchOnMountOrArgChange: true},
  );
  const {params} = useRoute();
  const [search, setSearch] = useState('');
  const [view, setView] = useState(VIEWS[params?.view] ? params.view : 'all');
  const term = foldForSearch(search);

  return (
    <Page title={t('stands.list.title')} intro={t('stands.list.intro')}>
      <QueryState
        query={query}
        empty={{
          icon: BuildingStorefrontIcon,
          title: t('stands.list.empty'),
          hint: t('stands.list.emptyHint'),
        }}>
        {({items}) => (
          <>
            <Row share={320}>
              <SearchBox
                label={t('stands.list.search')}
                value={search}
                onChangeText={setSearch}
              />
              <Pills
                label={t('stands.list.state')}
                options={Object.keys(VIEWS).map(value => ({
                  value,
                  label: t(`stands.list.views.${value}`),
                }))}
                value={view}
                onChange={setView}
              />
            </Row>
            <StandTable
              key={`${view} ${term}`}
              eventId={eventId}
              stands={items
                .filter(VIEWS[view])
                .filter(({companyName}) =>
                  foldForSearch(companyName).includes(term),
                )}
            />
          </>
        )}
      </QueryState>
    </Page>
  );
}
