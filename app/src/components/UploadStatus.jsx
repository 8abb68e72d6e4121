import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import useUploadText from '../hooks/useUploadText';
import {space} from '../theme';
import Banner from './ui/Banner';
import Button from './ui/Button';
import IconButton from './ui/IconButton';
import ProgressBar from './ui/ProgressBar';

/** The progress of a `useUpload` with Cancel, or its failure with Try again. Nothing at rest. */
export default function UploadStatus({upload}) {
  const {t} = useTranslation();
  const {failureText} = useUploadText();
  const {stage, progress, failure} = upload;

  if (stage) {
    return (
      <View style={styles.row}>
        <ProgressBar
          progress={progress}
          label={t(`common.upload.stage.${stage}`)}
          style={styles.rest}
        />
        <Button
          compact
          variant="tonal"
          label={t('common.upload.cancel')}
          onPress={upload.cancel}
        />
      </View>
    );
  }
  return failure ? (
    <View style={styles.row}>
      <Banner
        tone={failure.error === 'cancelled' ? 'info' : 'danger'}
        message={failureText(failure)}
        action={
          upload.canRetry
            ? {label: t('common.retry'), onPress: upload.retry}
            : undefined
        }
        style={styles.rest}
      />
      <IconButton
        icon={XMarkIcon}
        label={t('common.upload.dismiss')}
        onPress={upload.dismiss}
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  rest: {flex: 1},
});
