import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import IconDisc from '../../../components/ui/IconDisc';
import ProgressBar from '../../../components/ui/ProgressBar';
import RowText from '../../../components/ui/RowText';
import Sheet from '../../../components/ui/Sheet';
import SwitchRow from '../../../components/ui/SwitchRow';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import useDownload from '../../../hooks/useDownload';
import useTime from '../../../hooks/useTime';
import {colors, radii, space} from '../../../theme';

/** A choice of `types` in which to download `path`, each by its file ending. */
export default function ExportSheet({
  types,
  path,
  params,
  name,
  hint,
  onClose,
  ...props
}) {
  const {t} = useTranslation();
  const {save, saving} = useDownload();
  const {language, zone} = useTime();
  const [isForProgram, setForProgram] = useState(false);

  async function choose(type) {
    const isSaved = await save({
      url: `${path}.${type}`,
      params: isForProgram ? params : {...params, language, zone},
      name: `${name}.${type}`,
    });
    if (isSaved) {
      onClose();
    }
  }

  return (
    <Sheet onClose={onClose} {...props}>
      <Text color="muted">{hint}</Text>
      <SwitchRow
        label={t('cards.export.fixed.title')}
        description={t('cards.export.fixed.hint')}
        checked={isForProgram}
        onChange={setForProgram}
      />
      {types.map(type => (
        <Tappable
          key={type}
          disabled={Boolean(saving)}
          onPress={() => choose(type)}
          style={styles.option}>
          <IconDisc icon={ArrowDownTrayIcon} size={40} />
          <RowText
            weight={600}
            label={t(`cards.export.${type}.title`)}
            description={t(`cards.export.${type}.hint`)}
          />
        </Tappable>
      ))}
      {Boolean(saving) && <ProgressBar label={t('cards.export.preparing')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
});
