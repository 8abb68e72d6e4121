import {Image as ExpoImage} from 'expo-image';

/** Fills its parent. Pictures are kept on disk, so they show offline too. */
export default function Image({uri, label, fit, onError}) {
  return (
    <ExpoImage
      source={{uri}}
      recyclingKey={uri}
      contentFit={fit}
      cachePolicy="memory-disk"
      accessible={Boolean(label)}
      accessibilityLabel={label}
      onError={onError}
      style={FILL}
    />
  );
}

const FILL = {width: '100%', height: '100%'};
