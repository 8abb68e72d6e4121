import {api} from './api';
import {onSocket} from './index';

const pathOf = ({eventId, seminarId}) =>
  `/events/${eventId}/seminars/${seminarId}`;

const changing = (method, tail, invalidatesTags, body = () => ({})) => ({
  query: input => ({
    method,
    url: `${pathOf(input)}/${tail(input)}`,
    data: body(input),
  }),
  invalidatesTags,
});

const ofLanguage = ({language}) => `captions/${language}`;

function asUpload({file}) {
  const form = new FormData();
  form.append('file', file);
  return form;
}

export const captionsPath = input => `${pathOf(input)}/${ofLanguage(input)}`;

export const {
  useStreamQuery,
  useStudioQuery,
  useRenewStreamKeyMutation,
  useWithdrawRecordingMutation,
  useSendCaptionMutation,
  useUploadCaptionsMutation,
  useRemoveCaptionsMutation,
} = api.enhanceEndpoints({addTagTypes: ['Stream', 'Studio']}).injectEndpoints({
  endpoints: build => ({
    stream: build.query({
      query: input => `${pathOf(input)}/stream`,
      providesTags: ['Stream'],
      keepUnusedDataFor: 0,
    }),
    studio: build.query({
      query: input => `${pathOf(input)}/studio`,
      providesTags: ['Studio'],
      keepUnusedDataFor: 0,
    }),
    renewStreamKey: build.mutation(
      changing('post', () => 'stream-key', ['Studio']),
    ),
    withdrawRecording: build.mutation(
      changing(
        'put',
        () => 'recording',
        ['Stream'],
        ({withdrawn}) => ({withdrawn}),
      ),
    ),
    sendCaption: build.mutation(
      changing(
        'post',
        () => 'captions',
        [],
        ({language, text}) => ({language, text}),
      ),
    ),
    uploadCaptions: build.mutation(
      changing('put', ofLanguage, ['Stream'], asUpload),
    ),
    removeCaptions: build.mutation(changing('delete', ofLanguage, ['Stream'])),
  }),
});

// The news carries the whole status, so that a crowd does not ask for it at once.
onSocket('stream:update', (stream, {dispatch, getState, eventId}) => {
  const input = {eventId, seminarId: stream.seminarId};
  const {status} = api.endpoints.stream.select(input)(getState());
  if (status === 'fulfilled') {
    dispatch(api.util.updateQueryData('stream', input, () => stream));
  } else if (status !== 'uninitialized') {
    dispatch(api.util.invalidateTags(['Stream']));
  }
});
