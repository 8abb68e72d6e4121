import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Avatar from '../../components/ui/Avatar';
import Icon from '../../components/ui/Icon';
import Text from '../../components/ui/Text';
import TrackView from '../../platform/TrackView';
import {colors, radii, space} from '../../theme';
import MicrophoneSlashIcon from './MicrophoneSlashIcon';

/** A person's camera or screen, over their initials. */
function Tile({name, track, muted, isSelf, isScreen, isSpeaking, style}) {
  const {t} = useTranslation();
  const own = isSelf ? t('rooms.you') : name;
  const caption = isScreen ? t('rooms.screen.of', {name}) : own;
  const label = [caption, muted && t('rooms.muted')].filter(Boolean).join(', ');
  return (
    <View accessible role="img" aria-label={label} style={[styles.tile, style]}>
      {!isScreen && <Avatar name={name} size={64} />}
      {track && (
        <TrackView
          track={track}
          mirrored={isSelf}
          fit={isScreen ? 'contain' : 'cover'}
        />
      )}
      <View style={[styles.frame, isSpeaking && styles.speaking]}>
        <View style={styles.caption}>
          {muted && (
            <Icon
              icon={MicrophoneSlashIcon}
              size={16}
              color={colors.onPrimary}
            />
          )}
          <Text
            userText
            variant="pill"
            color="onPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.name}>
            {caption}
          </Text>
        </View>
      </View>
    </View>
  );
}

export default memo(Tile);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  frame: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: space.xs,
    borderWidth: 3,
    borderColor: colors.clear,
    borderRadius: radii.card,
  },
  speaking: {borderColor: colors.accent},
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingVertical: space.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryDark,
  },
  name: {flexShrink: 1},
});
