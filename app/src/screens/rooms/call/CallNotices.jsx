import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import {MINUTE, toMillis} from '@exhibition/rules/time';
import Banner from '../../../components/ui/Banner';
import useOnline from '../../../hooks/useOnline';
import useServerNow from '../../../hooks/useServerNow';
import {clock} from '../../../services/clock';
import DeviceProblem from '../DeviceProblem';

function TimeLeft({until}) {
  const {t} = useTranslation();
  const minutes = Math.ceil((toMillis(until) - clock.now()) / MINUTE);
  useServerNow([toMillis(until) - (minutes - 1) * MINUTE]);
  return (
    <Banner
      icon={ClockIcon}
      tone={minutes > 1 ? 'info' : 'warning'}
      message={t('rooms.breakout.timeLeft', {minutes: Math.max(minutes, 1)})}
    />
  );
}

/** It stays until it is closed, or until a move succeeds. */
function RefusedMove({client}) {
  const {t} = useTranslation();
  const [isShown, setShown] = useState(false);
  useEffect(() => client.on('roomFull', () => setShown(true)), [client]);
  return isShown ? (
    <Banner
      tone="danger"
      message={t('rooms.breakout.full')}
      onClose={() => setShown(false)}
    />
  ) : null;
}

export default function CallNotices({client, state}) {
  const {t} = useTranslation();
  const isOnline = useOnline();
  const {status, trouble, devices, self, breakoutsEndAt} = state;
  const isCutOff = status === 'rejoining' || !isOnline;
  return (
    <>
      {isCutOff && <Banner tone="warning" message={t('rooms.rejoining')} />}
      {trouble && !isCutOff && (
        <Banner tone="warning" message={t(`rooms.trouble.${trouble}`)} />
      )}
      <DeviceProblem
        problem={devices.problem}
        onDismiss={client.devices.dismissProblem}
      />
      <RefusedMove key={self?.breakout} client={client} />
      {breakoutsEndAt && <TimeLeft until={breakoutsEndAt} />}
    </>
  );
}
