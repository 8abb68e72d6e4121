import {useMemo} from 'react';
import {offlineReadToken} from '../platform/offlineCopy';
import {fileSource} from '../services/files';
import useSession from './useSession';

/** `fileSource`, kept up to date with the session: `{uri}`, or nothing without a file. */
export default function useFileSource(url, variant) {
  const {server, ...session} = useSession();
  const readToken = session.readToken ?? offlineReadToken(url);
  return useMemo(
    () => fileSource(url, variant, {server, readToken}),
    [url, variant, server, readToken],
  );
}
