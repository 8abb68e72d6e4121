import Share from 'react-native-share';

/** Opens the system's share sheet. Gives `{copied}`, which only a browser without one sets. */
export async function shareLink({title, url}) {
  await Share.open({title, subject: title, url, failOnCancel: false});
  return {copied: false};
}
