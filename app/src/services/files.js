import {filePath} from '@exhibition/rules/files';
import {session} from './session';

/**
 * `{uri}` from which a stored `url` (`/api/files/<id>`) is read without headers, as an image
 * or a PDF viewer must. `variant` is `'thumb'` for a thumbnail. Nothing without a file or a token.
 */
export function fileSource(
  url,
  variant,
  {server, readToken} = session.state(),
) {
  if (!url || !readToken) {
    return undefined;
  }
  return {uri: server + filePath(url, {readToken, thumb: variant === 'thumb'})};
}
