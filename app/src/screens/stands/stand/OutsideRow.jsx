import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet} from 'react-native';
import ArrowTopRightOnSquareIcon from 'react-native-heroicons/outline/ArrowTopRightOnSquareIcon';
import DirectedIcon from '../../../components/ui/DirectedIcon';
import IconDisc from '../../../components/ui/IconDisc';
import RowText from '../../../components/ui/RowText';
import Tappable from '../../../components/ui/Tappable';
import {toast} from '../../../components/ui/toast';
import useOnline from '../../../hooks/useOnline';
import {colors, radii, space} from '../../../theme';

/** A document or a video, which another app opens. */
export default function OutsideRow({url, icon, tone, label, description}) {
  const {t} = useTranslation();
  const isOnline = useOnline();

  function open() {
    if (isOnline) {
      Linking.openURL(url).catch(() =>
        toast.error(t('stands.stand.cannotOpen')),
      );
    } else {
      toast.error(t('errors.offline'));
    }
  }

  return (
    <Tappable onPress={open} style={styles.row}>
      <IconDisc icon={icon} tone={tone} />
      <RowText label={label} description={description} weight={600} />
      <DirectedIcon
        icon={ArrowTopRightOnSquareIcon}
        size={18}
        color={colors.muted}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
});
