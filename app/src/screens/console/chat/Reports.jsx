import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import {MINUTE} from '@exhibition/rules/time';
import Button from '../../../components/ui/Button';
import Pills from '../../../components/ui/Pills';
import QueryState from '../../../components/ui/QueryState';
import {useReportsInfiniteQuery} from '../../../store/consoleReports';
import Page from '../parts/Page';
import ReportCard from './ReportCard';

export default function Reports({event: {id: eventId}}) {
  const {t} = useTranslation('console');
  const [state, setState] = useState('open');
  const query = useReportsInfiniteQuery(
    {eventId, resolved: state === 'resolved'},
    {pollingInterval: MINUTE, refetchOnMountOrArgChange: true},
  );

  return (
    <Page
      narrow
      title={t('chat.reports.title')}
      intro={t('chat.reports.intro')}>
      <Pills
        label={t('chat.reports.title')}
        value={state}
        onChange={setState}
        options={['open', 'resolved'].map(value => ({
          value,
          label: t(`chat.reports.state.${value}`),
        }))}
      />
      <QueryState
        query={{...query, data: query.currentData}}
        skeleton="cards"
        isEmpty={({pages}) => pages[0].items.length === 0}
        empty={{
          icon: FlagIcon,
          title: t('chat.reports.empty'),
          hint: t('chat.reports.emptyHint'),
        }}>
        {({pages}) =>
          pages
            .flatMap(page => page.items)
            .map(report => (
              <ReportCard key={report.id} eventId={eventId} report={report} />
            ))
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('chat.reports.more')}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Page>
  );
}
