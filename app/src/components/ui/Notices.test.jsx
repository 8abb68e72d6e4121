import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {startI18n} from '../../services/i18n';
import AppFrame from './AppFrame';
import {confirm} from './confirm';
import Sheet from './Sheet';
import {toast} from './toast';

beforeAll(() => startI18n('en'));

const sheet = visible => (
  <Sheet visible={visible} title="Edit" onClose={() => {}} />
);

test('a question is asked inside an open sheet, and outlives it', async () => {
  render(sheet(true), {wrapper: AppFrame});
  let answer;
  act(() => {
    answer = confirm({title: 'Discard?', confirmLabel: 'Discard'});
  });
  const [sheetWindow] = screen.UNSAFE_getAllByType(Modal);
  expect(within(sheetWindow).getByText('Discard?')).toBeOnTheScreen();

  screen.rerender(sheet(false));
  fireEvent.press(screen.getByText('Discard'));
  expect(await answer).toBe(true);
  expect(screen.queryByText('Discard?')).toBeNull();
});

test('a toast outlives the sheet that raised it', async () => {
  render(sheet(true), {wrapper: AppFrame});
  act(() => toast.success('Saved'));
  screen.rerender(sheet(false));
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});
