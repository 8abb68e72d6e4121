import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Avatar from '../../../components/ui/Avatar';
import Card from '../../../components/ui/Card';
import RowText from '../../../components/ui/RowText';
import Text from '../../../components/ui/Text';
import useAreas from '../../../hooks/useAreas';
import useOnline from '../../../hooks/useOnline';
import {space} from '../../../theme';

/** The members of staff who are online. */
export default function Team({stand, present}) {
  const {t} = useTranslation();
  const isOnline = useOnline();
  const absence = useAreas('standAbsence');
  return (
    <Card title={t('stands.hall.staffOnline')}>
      {present.map(({userId, name}) => (
        <View key={userId} style={styles.row}>
          <Avatar online name={name} size={40} />
          <RowText label={name} weight={600} />
        </View>
      ))}
      {present.length === 0 && (
        <Text color="muted">
          {isOnline
            ? t('stands.stand.nobodyOnline')
            : t('stands.stand.presenceUnknown')}
        </Text>
      )}
      {present.length === 0 &&
        absence.map((Part, index) => <Part key={index} stand={stand} />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
});
