import {useCallback, useState} from 'react';

/** Whether any of a form's files is on its way, and the `onBusyChange` for each `UploadField`. */
export default function useUploading() {
  const [count, setCount] = useState(0);
  const onBusyChange = useCallback(
    isBusy => setCount(known => known + (isBusy ? 1 : -1)),
    [],
  );
  return [count > 0, onBusyChange];
}
