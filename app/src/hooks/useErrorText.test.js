import {renderHook} from '@testing-library/react-native';
import {ERROR_STATUS} from '@exhibition/rules/errors';
import {MB} from '@exhibition/rules/limits';
import {i18n, startI18n} from '../services/i18n';
import useAttempt from './useAttempt';
import useErrorText from './useErrorText';

beforeAll(() => startI18n('en'));

const words = () => renderHook(useErrorText).result.current;

test('every error code has words of its own', () => {
  const codes = [...Object.keys(ERROR_STATUS), 'offline'];
  expect(codes.filter(code => !i18n.exists(`errors.${code}`))).toEqual([]);
});

test.each([
  [{error: 'file_too_large', max: 2 * MB}, 'The limit is 2 MB.'],
  [{error: 'file_too_large'}, 'Choose a smaller one.'],
  [{error: 'rate_limited', retryAfter: 61}, 'in 2 min.'],
  [{error: 'event_not_open', date: '18 May'}, '(opens 18 May)'],
  [{error: 'product_limit', max: 30}, 'limit of 30 products'],
  [{error: 'from_a_newer_server'}, 'Something went wrong.'],
])('%j reads "%s"', (failure, expected) => {
  expect(words().errorText(failure)).toContain(expected);
});

test('a problem is given with its details', () => {
  expect(words().problemText({code: 'too_short', min: 10})).toBe(
    'Use at least 10 characters.',
  );
});

test('away from a form, a refusal is worded by its cause', () => {
  const {describe} = renderHook(useAttempt).result.current;
  const fields = {state: {code: 'seminar_ended'}};
  expect(describe({error: 'invalid', fields})).toBe(
    i18n.t('problems.seminar_ended'),
  );
  expect(describe({error: 'offline'})).toBe(i18n.t('errors.offline'));
});
