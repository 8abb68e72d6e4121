import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Select from '../../components/ui/Select';
import {useStandStatsQuery} from '../../store/stats';
import Dashboard from './Dashboard';

const WHOLE_EVENT = '';

/** The whole event, or any one stand. `children(data, name)` can add to it. */
export default function OrganiserDashboard({eventId, children}) {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState(WHOLE_EVENT);
  const stands = useStandStatsQuery({eventId}).data?.items ?? [];
  const options = [
    {value: WHOLE_EVENT, label: t('stats.wholeEvent')},
    ...stands.map(({id, companyName}) => ({value: id, label: companyName})),
  ];
  const {value, label} =
    options.find(option => option.value === chosen) ?? options[0];

  return (
    <>
      <Select
        label={t('stats.scope')}
        value={value}
        options={options}
        onChange={setChosen}
      />
      {/* Keyed, so that one stand's figures never show under another's name. */}
      <Dashboard key={value} scope={{eventId, exhibitorId: value || undefined}}>
        {data => children?.(data, label)}
      </Dashboard>
    </>
  );
}
