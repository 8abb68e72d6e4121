import {useState} from 'react';
import {download} from '../services/downloads';
import useAttempt from './useAttempt';

/** `save(file)` takes what `download` does, and `saving` is the address of the one under way. */
export default function useDownload() {
  const {attempt} = useAttempt();
  const [saving, setSaving] = useState();

  async function save(file) {
    setSaving(file.url);
    const isSaved = await attempt(download(file));
    setSaving(undefined);
    return isSaved;
  }

  return {save, saving};
}
