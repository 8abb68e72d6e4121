import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {addressInput, passwordResetInput} from '@exhibition/rules/accounts';
import {startI18n} from '../../services/i18n';
import AppFrame from './AppFrame';
import Form from './Form';
import FormField from './FormField';
import SubmitButton from './SubmitButton';

beforeAll(() => startI18n('en'));

function showForm(onSubmit, {name = 'email', ...props} = {}) {
  render(
    <Form
      schema={addressInput}
      initialValues={{email: ''}}
      onSubmit={onSubmit}
      {...props}>
      <FormField name={name} label="Field" />
      <SubmitButton label="Send" />
    </Form>,
    {wrapper: AppFrame},
  );
}

const type = text => fireEvent.changeText(screen.getByLabelText('Field'), text);
const send = () => fireEvent.press(screen.getByText('Send'));

test('names a problem only after a try, and sends tidied values once it is mended', async () => {
  const onSubmit = jest.fn();
  showForm(onSubmit);
  type('ada@');
  expect(screen.queryByText(/Enter an address/)).toBeNull();
  send();
  await screen.findByText(/Enter an address/);

  type(' Ada@Example.com ');
  send();
  await waitFor(() => expect(onSubmit).toHaveBeenCalledTimes(1));
  expect(onSubmit.mock.calls[0][0]).toEqual({email: 'ada@example.com'});
});

test("keeps the server's problem beside a field until that field changes", async () => {
  showForm(() =>
    Promise.reject({
      error: 'invalid',
      fields: {email: {code: 'already_accepted'}},
    }),
  );
  type('ada@example.com');
  send();
  await screen.findByText(/has been accepted/);
  type('ada@example.org');
  await waitFor(() =>
    expect(screen.queryByText(/has been accepted/)).toBeNull(),
  );
});

test('shows a problem that has no field of its own', async () => {
  showForm(
    () =>
      Promise.reject({
        error: 'invalid',
        fields: {token: {code: 'link_expired'}},
      }),
    {
      name: 'password',
      schema: passwordResetInput,
      initialValues: {token: 'spent', password: 'long enough now'},
    },
  );
  send();
  expect(await screen.findByText(/link has expired/)).toBeOnTheScreen();
});

test('sends once while busy, and a failure loses nothing', async () => {
  let fail;
  const onSubmit = jest.fn(() => new Promise((_, reject) => (fail = reject)));
  showForm(onSubmit);
  type('ada@example.com');
  send();
  await waitFor(() => expect(onSubmit).toHaveBeenCalled());
  send();
  fail({error: 'offline'});
  await screen.findByText(/cannot be reached/);
  expect(onSubmit).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Field')).toHaveDisplayValue('ada@example.com');
});
