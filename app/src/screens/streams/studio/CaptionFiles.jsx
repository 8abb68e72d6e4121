import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import {LANGUAGE_NAMES} from '@exhibition/rules/languages';
import {CAPTION_FILE_LIMIT} from '@exhibition/rules/streams';
import {LANGUAGE_OPTIONS} from '../../../components/languageOptions';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import IconButton from '../../../components/ui/IconButton';
import Select from '../../../components/ui/Select';
import Text from '../../../components/ui/Text';
import {confirm} from '../../../components/ui/confirm';
import {toast} from '../../../components/ui/toast';
import useAttempt from '../../../hooks/useAttempt';
import useDownload from '../../../hooks/useDownload';
import useErrorText from '../../../hooks/useErrorText';
import {chooseFile} from '../../../platform/pickers.web';
import {
  captionsPath,
  useRemoveCaptionsMutation,
  useUploadCaptionsMutation,
} from '../../../store/streams';
import {space} from '../../../theme';
import {idsOf} from '../useStream';

/** The recording's captions: one WebVTT or SRT file for each language. */
export default function CaptionFiles({seminar, languages}) {
  const {t} = useTranslation();
  const {attempt} = useAttempt();
  const {errorText, problemText} = useErrorText();
  const {save} = useDownload();
  const [upload, {isLoading}] = useUploadCaptionsMutation();
  const [remove] = useRemoveCaptionsMutation();
  const [language, setLanguage] = useState(seminar.language);
  const [failure, setFailure] = useState();
  const target = tag => ({...idsOf(seminar), language: tag});

  const mayLose = (tag, action) =>
    confirm({
      title: LANGUAGE_NAMES[tag],
      message: t('streams.captions.lose'),
      confirmLabel: action,
      danger: true,
    });

  async function add() {
    const file = await chooseFile('.vtt,.srt');
    if (!file) {
      return;
    }
    if (file.size > CAPTION_FILE_LIMIT) {
      setFailure({error: 'file_too_large', max: CAPTION_FILE_LIMIT});
    } else if (
      !languages.includes(language) ||
      (await mayLose(language, t('common.upload.replace')))
    ) {
      const {error} = await upload({...target(language), file});
      setFailure(error);
      if (!error) {
        toast.success(t('streams.captions.saved'));
      }
    }
  }

  async function drop(tag, label) {
    if (await mayLose(tag, label)) {
      await attempt(remove(target(tag)).unwrap());
    }
  }

  function row(tag) {
    const name = LANGUAGE_NAMES[tag];
    const removal = t('common.ui.remove', {label: name});
    return (
      <View key={tag} style={styles.row}>
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        <IconButton
          icon={ArrowDownTrayIcon}
          label={t('streams.captions.download', {language: name})}
          onPress={() =>
            save({url: captionsPath(target(tag)), name: `${tag}.vtt`})
          }
        />
        <IconButton
          icon={TrashIcon}
          label={removal}
          onPress={() => drop(tag, removal)}
        />
      </View>
    );
  }

  return (
    <>
      {languages.length > 0 && <View>{languages.map(row)}</View>}
      <Select
        label={t('streams.captions.language')}
        hint={t('streams.captions.fileHint')}
        value={language}
        options={LANGUAGE_OPTIONS}
        onChange={setLanguage}
      />
      {failure && (
        <Banner
          tone="danger"
          message={problemText(failure.fields?.file) ?? errorText(failure)}
        />
      )}
      <Button
        compact
        variant="secondary"
        icon={ArrowUpTrayIcon}
        label={t('common.upload.choose')}
        busy={isLoading}
        onPress={add}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  name: {flex: 1},
  button: {alignSelf: 'flex-start'},
});
