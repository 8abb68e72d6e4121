import {Linking} from 'react-native';

/** Props that make a `Text` open `url` outside the app. */
export const outsideLinkProps = url => ({
  role: 'link',
  onPress: () => Linking.openURL(url),
});
