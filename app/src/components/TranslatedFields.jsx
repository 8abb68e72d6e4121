import {getIn, useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import PlusCircleIcon from 'react-native-heroicons/outline/PlusCircleIcon';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import ExclamationCircleIcon from 'react-native-heroicons/solid/ExclamationCircleIcon';
import {LANGUAGES, LANGUAGE_NAMES} from '@exhibition/rules/languages';
import {colors, radii, space} from '../theme';
import FormField from './ui/FormField';
import Pills from './ui/Pills';
import Text from './ui/Text';

const ORIGINAL = 'original';

const pathOf = (tab, name) =>
  tab === ORIGINAL ? name : `translations.${tab}.${name}`;

/**
 * Text `fields` (props of `FormField`) with a tab for each of the event's `languages`, of which
 * the first is the original's. `onLanguage` hears the open translation's tag, or nothing.
 */
export default function TranslatedFields({fields, languages, onLanguage}) {
  const {t} = useTranslation('app');
  const {values, initialValues, errors, submitCount} = useFormikContext();
  const [main, ...others] = languages;
  // A translation stays editable after the organiser drops its language, since readers still get it.
  const tags = LANGUAGES.filter(
    tag => others.includes(tag) || initialValues.translations[tag],
  );
  const tabs = [ORIGINAL, ...tags];

  const isWritten = (tab, {name}) =>
    Boolean(getIn(values, pathOf(tab, name))?.trim());
  const lacksText = tab =>
    tab === ORIGINAL
      ? !isWritten(tab, fields[0])
      : fields.some(
          (field, index) =>
            !isWritten(tab, field) &&
            (index === 0 || isWritten(ORIGINAL, field)),
        );
  const hasProblem = tab =>
    submitCount > 0 && fields.some(({name}) => errors[pathOf(tab, name)]);

  const [chosen, setChosen] = useState({tab: ORIGINAL, submitCount});
  // A refused save turns to the language that is at fault.
  const faulty = chosen.submitCount !== submitCount && tabs.find(hasProblem);
  if (faulty) {
    setChosen({tab: faulty, submitCount});
  }
  const open = tabs.includes(chosen.tab) ? chosen.tab : ORIGINAL;

  function optionOf(tab) {
    const language = LANGUAGE_NAMES[tab === ORIGINAL ? main : tab];
    const isMissing = lacksText(tab);
    const key =
      tab === ORIGINAL
        ? 'common.translate.original'
        : isMissing && 'common.translate.missing';
    const icon = isMissing ? PlusCircleIcon : CheckCircleIcon;
    return {
      value: tab,
      label: key ? t(key, {language}) : language,
      icon: hasProblem(tab) ? ExclamationCircleIcon : icon,
    };
  }

  function turnTo(tab) {
    setChosen({tab, submitCount});
    onLanguage?.(tab === ORIGINAL ? undefined : tab);
  }

  return (
    <>
      {tags.length > 0 && (
        <Pills
          label={t('common.translate.languages')}
          options={tabs.map(optionOf)}
          value={open}
          onChange={turnTo}
        />
      )}
      {fields.map(({name, label, ...props}) =>
        open === ORIGINAL ? (
          <FormField key={name} name={name} label={label} {...props} />
        ) : (
          <View key={pathOf(open, name)} style={styles.translation}>
            <FormField
              {...props}
              name={pathOf(open, name)}
              label={`${label} (${LANGUAGE_NAMES[open]})`}
              hint={t('common.translate.fallback')}
            />
            {Boolean(values[name]) && (
              <Text userText selectable color="muted" style={styles.original}>
                {values[name]}
              </Text>
            )}
          </View>
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  translation: {gap: space.sm},
  original: {
    padding: space.md,
    borderRadius: radii.sm,
    backgroundColor: colors.neutral,
  },
});
