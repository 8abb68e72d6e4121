import {AppState, PermissionsAndroid, Platform} from 'react-native';
import {capture, releaseTrack} from './webrtc';

const BOTH = {audio: {}, video: {}};

function onAndroid(version) {
  Platform.OS = 'android';
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
}

afterEach(() => {
  Platform.OS = 'ios';
  jest.clearAllMocks();
});

test('Android films only while the app is in front', async () => {
  onAndroid(34);
  const [mic, camera] = await capture(BOTH);
  const {lastCall, results} = AppState.addEventListener.mock;
  const appBecomes = lastCall[1];

  appBecomes('background');
  expect([mic.enabled, camera.enabled]).toEqual([true, false]);
  appBecomes('active');
  expect(camera.enabled).toBe(true);

  releaseTrack(camera);
  expect(results.at(-1).value.remove).toHaveBeenCalled();
});

test.each([
  [30, []],
  [31, [['android.permission.BLUETOOTH_CONNECT']]],
])(
  'Android of API level %i asks for a headset as it must, and goes on without',
  async (version, asked) => {
    const request = onAndroid(version);
    expect(await capture(BOTH)).toHaveLength(2);
    expect(request.mock.calls).toEqual(asked);
  },
);
