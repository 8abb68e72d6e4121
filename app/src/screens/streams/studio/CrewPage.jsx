import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import {localised} from '@exhibition/rules/languages';
import StackPage from '../../../components/StackPage';
import EmptyState from '../../../components/ui/EmptyState';
import useWide from '../../../hooks/useWide';
import {space} from '../../../theme';
import WithSeminar from '../../seminars/WithSeminar';
import Questions from '../../seminars/questions/Questions';

/** The page of those who run a seminar: their `Desk`, with the questions beside or below it. */
export default function CrewPage({title, seminarId, isFor, Desk}) {
  const {t, i18n} = useTranslation();
  const isWide = useWide();

  // One tree at any width, or resizing would cut the broadcast and drop a half-typed question.
  // Side by side the desk scrolls alone, and otherwise the whole page does.
  const content = seminar => (
    <ScrollView
      tabIndex={isWide ? -1 : 0}
      contentContainerStyle={isWide && styles.columns}>
      <ScrollView
        tabIndex={isWide ? 0 : -1}
        style={!isWide && styles.whole}
        contentContainerStyle={styles.desk}>
        <Desk seminar={seminar} />
      </ScrollView>
      <View style={isWide ? styles.beside : styles.below}>
        <Questions seminar={seminar} />
      </View>
    </ScrollView>
  );

  return (
    <WithSeminar seminarId={seminarId}>
      {seminar => (
        <StackPage
          scroll={false}
          title={title}
          subtitle={localised(seminar, 'title', i18n.language)}>
          {isFor(seminar) ? (
            content(seminar)
          ) : (
            <EmptyState icon={LockClosedIcon} title={t('errors.forbidden')} />
          )}
        </StackPage>
      )}
    </WithSeminar>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 1120,
  },
  desk: {gap: space.lg, padding: space.lg},
  beside: {width: 400, paddingVertical: space.lg, paddingEnd: space.lg},
  whole: {flexGrow: 0, flexShrink: 0},
  below: {height: 536, padding: space.lg, paddingTop: 0},
});
