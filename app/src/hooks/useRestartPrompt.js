import {useEffect} from 'react';
import {confirm} from '../components/ui/confirm';
import {restartApp} from '../platform/direction';
import {i18n} from '../services/i18n';
import {onRestartNeeded} from '../services/language';

async function offerRestart() {
  const isWanted = await confirm({
    title: i18n.t('accounts.restart.title'),
    message: i18n.t('accounts.restart.message'),
    confirmLabel: i18n.t('accounts.restart.now'),
    cancelLabel: i18n.t('accounts.restart.later'),
  });
  if (isWanted) {
    restartApp();
  }
}

/** Offers a restart when a new language is written in the other direction. */
export default function useRestartPrompt() {
  useEffect(() => onRestartNeeded(offerRestart), []);
}
