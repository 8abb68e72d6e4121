import {copyText} from './clipboard';

/** Most desktop browsers have no share sheet, so there the link is copied. */
export async function shareLink({title, url}) {
  if (!navigator.share) {
    return (await copyText(url)) ? 'copied' : 'failed';
  }
  return navigator.share({title, url}).then(
    () => 'offered',
    error => (error.name === 'AbortError' ? 'offered' : 'failed'),
  );
}
