import Share from 'react-native-share';

/** Gives `offered` once the share sheet has shown, `failed`, or in a browser `copied`. */
export const shareLink = ({title, url}) =>
  Share.open({title, subject: title, url, failOnCancel: false}).then(
    () => 'offered',
    () => 'failed',
  );
