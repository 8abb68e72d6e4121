import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';
import Image from '../../platform/Image';
import {colors, sizes} from '../../theme';
import Icon from './Icon';

/** `fallback` takes the place of a picture that is missing or fails to load. */
export default function Picture({uri, label, fit = 'cover', fallback, style}) {
  const [failedUri, setFailedUri] = useState(null);
  return (
    <View style={[styles.frame, style]}>
      {uri && uri !== failedUri ? (
        <Image
          uri={uri}
          label={label}
          fit={fit}
          onError={() => setFailedUri(uri)}
        />
      ) : (
        (fallback ?? (
          <Icon icon={PhotoIcon} size={sizes.icon} color={colors.outline} />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
});
