import {waitFor} from '@testing-library/react-native';
import {createQueue} from '@exhibition/rules/queue';
import {webrtc} from '../../../__mocks__/react-native-webrtc';
import {openLink} from './link';

test('a link that is closed before its answer arrives drops the answer and frees the stream', async () => {
  let answer;
  const request = jest.fn(() => new Promise(resolve => (answer = resolve)));
  const link = openLink(
    {source: 'camera', streamId: 'stream'},
    {request, iceServers: [], inTurn: createQueue(), onChange() {}},
  );
  await waitFor(() => expect(request).toHaveBeenCalled());

  link.close();
  answer({linkId: 'link', answer: 'v=0'});

  await waitFor(() =>
    expect(request).toHaveBeenLastCalledWith('release', {linkId: 'link'}),
  );
  expect(webrtc.crashes).toEqual([]);
});
