import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ProgressBar from '../../../components/ui/ProgressBar';
import {colors} from '../../../theme';

/** In place of the hall, until its first frame. */
export default function Opening() {
  const {t} = useTranslation();
  return (
    <View style={styles.page}>
      <View style={styles.bar}>
        <ProgressBar label={t('stands.floor.opening')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
  bar: {width: 200},
});
