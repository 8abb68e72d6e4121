import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

/** Gives the function that writes a count in the reader's language. */
export default function useNumber() {
  const {language} = useTranslation().i18n;
  return useMemo(() => {
    const formatter = new Intl.NumberFormat(language);
    return count => formatter.format(count);
  }, [language]);
}
