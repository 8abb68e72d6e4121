import {useTranslation} from 'react-i18next';
import {dotted} from '@exhibition/rules/formats';
import {LANGUAGE_NAMES, missingLanguages} from '@exhibition/rules/languages';
import Text from './ui/Text';

/** For an editor's list: the event's `languages` in which a record's `fields` are still to be written. */
export default function MissingTranslations({record, fields, languages}) {
  const {t} = useTranslation('app');
  const missing = missingLanguages(record, fields, languages);
  return (
    missing.length > 0 && (
      <Text variant="caption" color="warning">
        {t('common.translate.missing', {
          language: dotted(missing.map(tag => LANGUAGE_NAMES[tag])),
        })}
      </Text>
    )
  );
}
