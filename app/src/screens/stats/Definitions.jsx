import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FIGURES} from '@exhibition/rules/stats';
import Card from '../../components/ui/Card';
import Text from '../../components/ui/Text';
import {space} from '../../theme';

export default function Definitions({style}) {
  const {t} = useTranslation();
  return (
    <Card title={t('stats.meaning.title')} style={style}>
      <View style={styles.list}>
        {FIGURES.map(figure => (
          <View key={figure} style={styles.entry}>
            <Text weight={600}>{t(`stats.figure.${figure}`)}</Text>
            <Text color="muted">{t(`stats.meaning.${figure}`)}</Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted">
        {t('stats.meaning.all')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xxl,
    rowGap: space.md,
  },
  entry: {flexGrow: 1, flexShrink: 1, flexBasis: '45%', minWidth: 220},
});
