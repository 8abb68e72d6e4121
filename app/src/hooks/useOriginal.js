import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isTranslated, localised} from '@exhibition/rules/languages';

/**
 * A record's translatable `fields`: `text(field)` gives the reader's language, or the author's
 * own words once they ask for them. Spread `toggle` on an `OriginalToggle`.
 */
export default function useOriginal(record, fields) {
  const {language} = useTranslation().i18n;
  const [isOriginal, onChange] = useState(false);
  return {
    text: field =>
      isOriginal ? record[field] : localised(record, field, language),
    toggle: {
      isOffered: isTranslated(record, fields, language),
      isOriginal,
      onChange,
    },
  };
}
