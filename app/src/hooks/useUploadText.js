import {useTranslation} from 'react-i18next';
import {UPLOADS} from '@exhibition/rules/files';
import {MB} from '@exhibition/rules/limits';
import useErrorText from './useErrorText';

const MEGAPIXEL = 1_000_000;

/** What an upload may be, and why one was refused: always the cause and the limit. */
export default function useUploadText() {
  const {t} = useTranslation('app');
  const {errorText} = useErrorText();
  const typeNames = types => t(`common.upload.types.${types.join('-')}`);

  function failureText(failure) {
    const {error, cause, found, allowed, max} = failure;
    if (error === 'cancelled') {
      return t('common.upload.cancelled');
    }
    if (error === 'unsupported_type') {
      return t(
        found ? 'common.upload.otherType' : 'common.upload.unknownType',
        {
          found: found?.toUpperCase(),
          types: typeNames(allowed),
        },
      );
    }
    if (error === 'invalid_file' && cause) {
      return t(`common.upload.cause.${cause}`, {
        max,
        megapixels: max / MEGAPIXEL,
      });
    }
    return errorText(failure);
  }

  return {
    failureText,
    limitText: purpose =>
      t('common.upload.limit', {
        types: typeNames(UPLOADS[purpose].types),
        size: UPLOADS[purpose].bytes / MB,
      }),
  };
}
