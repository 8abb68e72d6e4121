import {useEffect, useRef, useState} from 'react';
import {UPLOADS} from '@exhibition/rules/files';
import {CANCELLED} from '../services/failures';
import {pickFile, uploadFile} from '../services/uploads';
import useCurrentEvent from './useCurrentEvent';

const IDLE = {};

/** Sending the same file again cannot change these answers. */
const VERDICTS = [
  'file_too_large',
  'unsupported_type',
  'invalid_file',
  'request_too_large',
];

/**
 * One upload at a time for a `purpose` of rules/files.js. `onUploaded` gets the stored file.
 * `choose('picture' | 'pdf')` opens a picker. Show the rest with `UploadStatus`.
 */
export default function useUpload(purpose, onUploaded) {
  const {eventId} = useCurrentEvent();
  const [state, setState] = useState(IDLE);
  const running = useRef(null);
  // The form may have changed while the file was on its way.
  const deliver = useRef(onUploaded);
  useEffect(() => {
    deliver.current = onUploaded;
  });
  useEffect(() => () => running.current?.abort(), []);

  async function send(file) {
    running.current?.abort();
    running.current = new AbortController();
    const {signal} = running.current;
    let isOver = false;
    const show = next => signal.aborted || setState(next);
    try {
      const stored = await uploadFile(file, {
        eventId,
        purpose,
        signal,
        // A throttled last report can trail the reply.
        onProgress: step => isOver || show({file, ...step}),
      });
      if (!signal.aborted) {
        deliver.current(stored);
        setState(IDLE);
      }
    } catch (error) {
      show({file, failure: error});
    } finally {
      isOver = true;
    }
  }

  const {file, failure, stage} = state;
  return {
    ...state,
    isBusy: Boolean(stage),
    canRetry: Boolean(file && failure) && !VERDICTS.includes(failure.error),
    choose: (kind = UPLOADS[purpose].side ? 'picture' : 'pdf') =>
      pickFile(kind).then(
        picked => picked && send(picked),
        unreadable => setState({failure: unreadable}),
      ),
    retry: () => send(file),
    cancel() {
      running.current.abort();
      setState({file, failure: CANCELLED});
    },
    dismiss: () => setState(IDLE),
  };
}
