import {useTranslation} from 'react-i18next';
import {MB} from '@exhibition/rules/limits';

const KB = 1024;

/** Gives a function from bytes to words: `84 KB`, `2.4 MB`. */
export default function useFileSize() {
  const {t} = useTranslation('app');
  return bytes =>
    bytes < MB
      ? t('common.fileSize.kilobytes', {size: Math.ceil(bytes / KB)})
      : t('common.fileSize.megabytes', {
          size: Math.round((bytes / MB) * 10) / 10,
        });
}
