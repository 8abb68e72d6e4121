import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {INVITEE_FILE} from '@exhibition/rules/limits';
import {
  importInvitees,
  watchImports,
} from '../../../../store/consoleInvitations';

/**
 * The steps of an import. `stage` is `empty`, `reading`, `preview`, `saving` or `done`.
 * `layout` is how the file was understood, and `items` are its rows.
 */
export default function useImport(eventId) {
  const dispatch = useDispatch();
  const [state, setState] = useState({stage: 'empty'});
  const [progress, setProgress] = useState();
  const lastPreview = useRef();

  useEffect(() => watchImports(eventId, setProgress), [eventId]);

  function change(changes) {
    setProgress(undefined);
    setState(current => ({...current, error: undefined, ...changes}));
  }

  async function preview(file, options) {
    lastPreview.current?.abort();
    lastPreview.current = new AbortController();
    const {signal} = lastPreview.current;
    change({stage: 'reading', file, options});
    try {
      if (file.size > INVITEE_FILE.bytes) {
        throw {error: 'file_too_large'};
      }
      const reply = await dispatch(
        importInvitees(eventId, file, {...options, dryRun: true}, signal),
      );
      change({stage: 'preview', layout: reply.file, items: reply.items});
    } catch (error) {
      if (!signal.aborted) {
        change({stage: 'preview', layout: error.file, items: undefined, error});
      }
    }
  }

  async function open(picked) {
    // A browser cannot send a file again once it has changed on disk, so the import
    // works on a copy of what was previewed.
    const file =
      picked.size > INVITEE_FILE.bytes
        ? picked
        : new File([await picked.arrayBuffer()], picked.name);
    setState({stage: 'reading'});
    await preview(file, {});
  }

  async function save() {
    change({stage: 'saving'});
    try {
      const {items} = await dispatch(
        importInvitees(eventId, state.file, state.options),
      );
      change({stage: 'done', items});
    } catch (error) {
      change({stage: 'preview', error});
    }
  }

  return {
    ...state,
    progress,
    open,
    save,
    choose: options => preview(state.file, {...state.options, ...options}),
  };
}
