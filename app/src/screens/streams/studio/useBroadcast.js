import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {confirm} from '../../../components/ui/confirm';
import useCloseWarning from '../../../hooks/useCloseWarning';
import {startBroadcast} from '../../../services/studio/broadcast';

/**
 * Sends `inputs` between `start()` and `stop()`, while the seminar is live. New inputs continue
 * the same stream. `phase` is `off`, `connecting`, `onAir`, `reconnecting` or `failed`.
 */
export default function useBroadcast(seminar, inputs, language) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [state, setState] = useState({phase: 'off'});
  const hasSent = useRef(false);
  const isOn =
    !['off', 'failed'].includes(state.phase) && seminar.state !== 'ended';
  const isSending = isOn && seminar.state === 'live' && Boolean(inputs);

  useEffect(() => {
    if (isSending) {
      const resumes = hasSent.current;
      return startBroadcast(
        {seminarId: seminar.id, language, inputs, resumes},
        next => {
          hasSent.current ||= next.phase === 'onAir';
          setState(next);
        },
      );
    }
  }, [isSending, seminar.id, language, inputs]);

  useCloseWarning(isOn);
  usePreventRemove(isOn, async ({data}) => {
    const mayLeave = await confirm({
      title: t('streams.studio.leaveTitle'),
      message: t('streams.studio.leaveMessage'),
      confirmLabel: t('streams.studio.stopSending'),
      danger: true,
    });
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return {
    ...state,
    phase: state.phase === 'onAir' && !inputs ? 'reconnecting' : state.phase,
    isOn,
    start() {
      hasSent.current = false;
      setState({phase: 'connecting'});
    },
    stop: () => setState({phase: 'off'}),
  };
}
