import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {withServer} from '../../../../testing/server';
import {signInAs, startServices} from '../../../../testing/services';
import {store} from '../../../store';
import LiveCaptions from './LiveCaptions';
import useCameraGuard from './useCameraGuard';
import useScreen from './useScreen';

const {addSeminar} = global.serverTesting;
const world = withServer();

afterEach(() => delete global.navigator);

/** A browser whose screen chooser stays open until `pick()`. `cut()` is its own stop button. */
function browser() {
  const fake = {
    track: {
      stop: jest.fn(),
      addEventListener: (_name, listener) => (fake.cut = listener),
    },
  };
  const getDisplayMedia = () =>
    new Promise(resolve => {
      fake.pick = () => resolve({getTracks: () => [fake.track]});
    });
  global.navigator = {mediaDevices: {getDisplayMedia}};
  return fake;
}

test('a screen that is picked after leaving the studio is not captured', async () => {
  const chooser = browser();
  const {result, unmount} = renderHook(useScreen);
  const sharing = result.current.share();
  unmount();
  chooser.pick();
  await sharing;
  expect(chooser.track.stop).toHaveBeenCalledTimes(1);
});

test.each([
  ['stops if it began with the screen', false, 1],
  ['goes on if it began with the camera', true, 0],
])(
  'when the screen is cut, a broadcast %s',
  async (_name, isOnAtFirst, stops) => {
    await startServices();
    const chooser = browser();
    const stop = jest.fn();
    const {result, rerender} = renderHook(
      ({isOn, camera}) => {
        const shared = useScreen();
        useCameraGuard({isOn, stop}, camera, shared);
        return shared;
      },
      {initialProps: {isOn: isOnAtFirst, camera: {track: {}}}},
    );
    await act(async () => {
      const sharing = result.current.share();
      chooser.pick();
      await sharing;
    });
    rerender({isOn: true, camera: {}});
    act(() => chooser.cut());
    expect(stop).toHaveBeenCalledTimes(stops);
  },
);

test('captions that could not be sent return to the field in their order', async () => {
  const show = await world.createShow();
  const seminar = await addSeminar(world.server, show);
  await startServices();
  await signInAs(show.organiser);
  world.link.disturb(`POST /api${seminar.path}/captions`, {
    status: 502,
    times: 2,
  });
  render(
    <Provider store={store}>
      <LiveCaptions seminar={seminar} />
    </Provider>,
  );
  const field = () => screen.getByLabelText('Caption');
  for (const line of ['One.', 'Two.']) {
    fireEvent.changeText(field(), line);
    fireEvent(field(), 'submitEditing');
  }
  fireEvent.changeText(field(), 'Thr');
  await waitFor(() => expect(field().props.value).toBe('One. Two. Thr'));
});
