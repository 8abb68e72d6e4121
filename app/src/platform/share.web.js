/** Most desktop browsers have no share sheet, so there the link is copied. */
export async function shareLink({title, url}) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return {copied: true};
  }
  await navigator.share({title, url}).catch(error => {
    if (error.name !== 'AbortError') {
      throw error;
    }
  });
  return {copied: false};
}
