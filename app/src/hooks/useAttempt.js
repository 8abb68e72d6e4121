import {useTranslation} from 'react-i18next';
import {toast} from '../components/ui/toast';
import useErrorText from './useErrorText';

/** `describe(failure)` words a refusal; `attempt(promise)` gives the result, or shows why not. */
export default function useAttempt() {
  const {t} = useTranslation();
  const {refusalText} = useErrorText();

  function describe(failure) {
    if (failure.error === 'duplicate_request') {
      return t(
        failure.declined
          ? 'cards.swap.declinedLately'
          : 'cards.swap.alreadyAsked',
      );
    }
    return refusalText(failure);
  }

  const attempt = promise =>
    promise.then(
      result => result || true,
      failure => {
        toast.error(describe(failure));
      },
    );

  return {attempt, describe};
}
