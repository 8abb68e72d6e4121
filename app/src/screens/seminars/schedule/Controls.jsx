import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';
import {LANGUAGE_NAMES} from '@exhibition/rules/languages';
import ExportAgendaButton from '../../../components/ExportAgendaButton';
import {languageOption} from '../../../components/languageOptions';
import Chip from '../../../components/ui/Chip';
import ChoiceSheet from '../../../components/ui/ChoiceSheet';
import IconButton from '../../../components/ui/IconButton';
import Pills from '../../../components/ui/Pills';
import {space} from '../../../theme';
import ZoneSwitch from '../../meetings/parts/ZoneSwitch';

function LanguageFilter({languages, value, onChange}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const label = t('seminars.filter.language');
  return (
    <>
      <IconButton
        variant={value ? 'primary' : 'tonal'}
        icon={LanguageIcon}
        label={label}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        visible={isOpen}
        onClose={() => setOpen(false)}
        title={label}
        options={[
          {value: '', label: t('seminars.filter.anyLanguage')},
          ...languages.map(languageOption),
        ]}
        {...{value, onChange}}
      />
    </>
  );
}

/** `view`, `day` and `language` each have a `value` and an `onChange`. */
export default function Controls({view, day, language, firstAt}) {
  const {t} = useTranslation();
  const isAgenda = view.value === 'agenda';
  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <Pills
          label={t('events.tabs.seminars')}
          options={[
            {value: 'schedule', label: t('seminars.schedule')},
            {value: 'agenda', label: t('seminars.agenda.title')},
          ]}
          style={styles.views}
          {...view}
        />
        {isAgenda && <ExportAgendaButton variant="tonal" />}
        {!isAgenda && language.languages.length > 1 && (
          <LanguageFilter {...language} />
        )}
      </View>
      {day.options.length > 2 && (
        <Pills scroll label={t('meetings.day')} {...day} />
      )}
      {!isAgenda && Boolean(language.value) && (
        <View style={styles.row}>
          <Chip
            label={LANGUAGE_NAMES[language.value]}
            onRemove={() => language.onChange('')}
          />
        </View>
      )}
      <ZoneSwitch at={firstAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: space.sm},
  row: {flexDirection: 'row', gap: space.sm},
  views: {flex: 1, maxWidth: 420},
});
