import {useTranslation} from 'react-i18next';
import {I18nManager, StyleSheet, View} from 'react-native';
import {ProgressBar as PaperProgressBar} from 'react-native-paper';
import useDirection from '../../hooks/useDirection';
import {} from '../../theme';
import Text from './Text';

export default function ProgressBar({progress, label, style}) {
  const {t} = useTranslation();
  const isKnown = typeof progress === 'number';
  // Paper reads the direction once, as it loads.
  const isBackwards = (useDirection() === 'rtl') !== Boolean(I18nManager.isRTL);
  return (
    <View style={[styles.progress, style]}>
      <View style={[styles.track, isBackwards && styles.mirrored]}>
        <PaperProgressBar
          aria-label={label ?? t('common.loading')}
          aria-valuenow={isKnown ? Math.round(progress * 100) : undefined}
          indeterminate={!isKnown}
          progress={progress}
          style={styles.track}
        />
      </View>
      {Boolean(label) && (
        <Text variant="caption" color="muted">
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: 6},
  track: {height: 8, borderRadius: 4},
  mirrored: {transform: [{scaleX: -1}]},
});
