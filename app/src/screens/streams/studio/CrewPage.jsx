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

  // The desk keeps its place in the tree at any width, or resizing would cut the broadcast.
  const content = seminar => (
    <View style={styles.columns}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.desk}>
        <Desk seminar={seminar} />
        {!isWide && (
          <View style={styles.below}>
            <Questions seminar={seminar} />
          </View>
        )}
      </ScrollView>
      {isWide && (
        <View style={styles.beside}>
          <Questions seminar={seminar} />
        </View>
      )}
    </View>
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
  below: {height: 520},
});
