import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CameraIcon from 'react-native-heroicons/outline/CameraIcon';
import QrCodeIcon from 'react-native-heroicons/outline/QrCodeIcon';
import {codeInput} from '@exhibition/rules/cards';
import {validate} from '@exhibition/rules/schema';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import Icon from '../../../components/ui/Icon';
import Text from '../../../components/ui/Text';
import Texture from '../../../components/ui/Texture';
import QrCamera, {openCameraSettings} from '../../../platform/QrCamera';
import {colors, radii, space} from '../../../theme';
import useAttempt from '../../../hooks/useAttempt';

/** The camera, opened only when asked. `onCode` gives a promise, whose refusal shows here. */
export default function Viewfinder({disabled, onCode}) {
  const {t} = useTranslation();
  const {describe} = useAttempt();
  const [isOpen, setOpen] = useState(false);
  const [trouble, setTrouble] = useState();
  // The camera reports a code many times a second, and each is tried once.
  const tried = useRef(new Set());

  useFocusEffect(useCallback(() => () => setOpen(false), []));

  function open() {
    tried.current.clear();
    setTrouble(undefined);
    setOpen(true);
  }

  function fail(cause) {
    const canFix = cause === 'denied' && openCameraSettings;
    setOpen(false);
    setTrouble({
      tone: 'warning',
      message: t(`cards.scan.camera.${cause}`),
      action: canFix && {
        label: t('cards.scan.settings'),
        onPress: openCameraSettings,
      },
    });
  }

  async function read(text) {
    if (tried.current.has(text)) {
      return;
    }
    tried.current.add(text);
    const {value} = validate(codeInput, {code: text});
    if (!value) {
      setTrouble({tone: 'danger', message: t('cards.scan.unrelated')});
      return;
    }
    try {
      await onCode(value.code);
      setTrouble(undefined);
    } catch (failure) {
      // With nothing wrong in the code itself, opening the camera again is how to retry.
      setOpen(wasOpen => wasOpen && Boolean(failure.fields));
      setTrouble({tone: 'danger', message: describe(failure)});
    }
  }

  return (
    <>
      {isOpen && !disabled ? (
        <View style={[styles.panel, styles.square]}>
          <QrCamera onRead={read} onFail={fail} />
          <View style={styles.target} />
          <Button
            compact
            variant="onNavy"
            label={t('cards.scan.stop')}
            onPress={() => setOpen(false)}
          />
        </View>
      ) : (
        <View style={styles.panel}>
          <Texture />
          <Icon icon={QrCodeIcon} size={48} color={colors.accent} />
          <Text centered variant="label" color="onPrimary">
            {t('cards.scan.hint')}
          </Text>
          <Button
            variant="tonal"
            icon={CameraIcon}
            label={t('cards.scan.start')}
            disabled={disabled}
            onPress={open}
          />
        </View>
      )}
      {trouble && <Banner {...trouble} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    overflow: 'hidden',
    padding: space.xl,
    borderRadius: radii.md,
    backgroundColor: colors.primary,
  },
  square: {aspectRatio: 1, justifyContent: 'flex-end', padding: space.sm},
  target: {
    position: 'absolute',
    top: '18%',
    start: '18%',
    width: '64%',
    height: '64%',
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.sheet,
  },
});
