import {useTranslation} from 'react-i18next';
import {phaseAt} from '@exhibition/rules/events';
import StatusPill from '../../../components/ui/StatusPill';
import useServerNow from '../../../hooks/useServerNow';

const TONES = {
  draft: 'neutral',
  upcoming: 'warning',
  live: 'success',
  ended: 'brand',
};

export const usePhase = event =>
  phaseAt(event, useServerNow([event.opensAt, event.startsAt, event.endsAt]));

export default function Phase({event}) {
  const {t} = useTranslation('console');
  const phase = usePhase(event);
  return (
    <StatusPill label={t(`events.phase.${phase}.name`)} tone={TONES[phase]} />
  );
}
