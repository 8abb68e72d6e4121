import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {alphabetically, formatNumber} from '@exhibition/rules/formats';
import {currentReader} from '../services/i18n';

/** Numbers and alphabetical order as the viewer's language and region have them. */
export default function useFormats() {
  // Renders again when the language changes.
  useTranslation();
  const reader = currentReader();
  return useMemo(
    () => ({
      reader,
      number: value => formatNumber(value, reader),
      percent: share => formatNumber(share, reader, 'percent'),
      sortedBy(items, nameOf) {
        const compare = alphabetically(reader);
        return [...items].sort((a, b) => compare(nameOf(a), nameOf(b)));
      },
    }),
    [reader],
  );
}
