import useSession from '../../../hooks/useSession';
import {fileSource} from '../../../services/files';

/** Gives a function from a stored picture's `url` to the address of its thumbnail. */
export default function useThumbnail() {
  const session = useSession();
  return url => fileSource(url, 'thumb', session)?.uri;
}
