import {useTranslation} from 'react-i18next';
import StatusPill from '../../../components/ui/StatusPill';

const TONES = {scheduled: 'warning', live: 'success', ended: 'brand'};

export default function StatePill({state}) {
  const {t} = useTranslation('app');
  return (
    <StatusPill tone={TONES[state]} label={t(`seminars.state.${state}`)} />
  );
}
