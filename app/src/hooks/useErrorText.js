import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {MB} from '@exhibition/rules/limits';

/** What a sentence needs, where the server sends it in another unit or may leave it out. */
const WORDING = {
  event_not_open: ({date}) => date && {context: 'dated', replace: {date}},
  file_too_large: ({max}) =>
    max && {context: 'limit', replace: {size: max / MB}},
  rate_limited: ({retryAfter}) =>
    retryAfter && {
      context: 'wait',
      replace: {minutes: Math.ceil(retryAfter / 60)},
    },
};

/**
 * Words for a server error `{error, ...details}` and a field's problem `{code, ...details}`.
 * `refusalText` is for where no field is shown: it gives an error's first problem, if it has one.
 */
export default function useErrorText() {
  const {t} = useTranslation('app');
  return useMemo(() => {
    const errorText = failure =>
      failure &&
      t(
        [`errors.${failure.error}`, 'errors.server_error'],
        WORDING[failure.error]?.(failure) || {replace: failure},
      );
    const problemText = problem =>
      problem &&
      t([`problems.${problem.code}`, 'problems.invalid'], {replace: problem});
    const refusalText = failure =>
      problemText(Object.values(failure.fields ?? {})[0]) ?? errorText(failure);
    return {errorText, problemText, refusalText};
  }, [t]);
}
