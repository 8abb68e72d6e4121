import {useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {colors} from '../../../theme';
import StandView from '../StandView';
import {inLanguage} from './standValues';

/** The stand as a visitor would see it. It follows typing without holding it up. */
export default function Preview({stand, language}) {
  const {t} = useTranslation();
  const settled = useDeferredValue(stand);
  const view = useMemo(
    () => <StandView preview stand={inLanguage(settled, language)} />,
    [settled, language],
  );
  return (
    <ScrollView
      role="region"
      aria-label={t('stands.editor.preview')}
      tabIndex={0}
      style={styles.page}>
      {view}
    </ScrollView>
  );
}

const styles = StyleSheet.create({page: {backgroundColor: colors.page}});
