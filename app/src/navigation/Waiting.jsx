import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors} from '../theme';

export default function Waiting() {
  const {t} = useTranslation();
  return (
    <View style={styles.page}>
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label={t('common.loading')}
      />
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
});
