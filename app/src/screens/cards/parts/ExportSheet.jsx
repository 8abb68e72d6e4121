import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import IconDisc from '../../../components/ui/IconDisc';
import ProgressBar from '../../../components/ui/ProgressBar';
import RowText from '../../../components/ui/RowText';
import Sheet from '../../../components/ui/Sheet';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import {colors, radii, space} from '../../../theme';
import useDownload from '../../../hooks/useDownload';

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

  async function choose(type) {
    if (await save({url: `${path}.${type}`, params, name: `${name}.${type}`})) {
      onClose();
    }
  }

  return (
    <Sheet onClose={onClose} {...props}>
      <Text color="muted">{hint}</Text>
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
