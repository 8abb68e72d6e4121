import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {QUESTION_ORDERS} from '@exhibition/rules/seminars';
import Pills from '../../../components/ui/Pills';
import QueryState from '../../../components/ui/QueryState';
import Text from '../../../components/ui/Text';
import {
  selectQuestions,
  useQuestionsQuery,
} from '../../../store/seminarQuestions';
import {space} from '../../../theme';
import useAudience from '../useAudience';
import AskBar from './AskBar';
import QuestionRow from './QuestionRow';
import useSteadyOrder from './useSteadyOrder';

/** A seminar's Q&A, which fills the box that it is given. */
export default function Questions({seminar}) {
  const {t} = useTranslation();
  const {eventId, id: seminarId, state, isHost} = seminar;
  const query = useQuestionsQuery({eventId, seminarId});
  useAudience(seminarId);
  const known = useSelector(all => selectQuestions(all, seminarId));
  const [order, setOrder] = useState('top');
  const list = useRef();

  const questions = new Map(
    Object.values(known)
      .filter(
        ({text, deleted, hidden}) => text && !deleted && (isHost || !hidden),
      )
      .sort(QUESTION_ORDERS[order])
      .map(question => [question.id, question]),
  );
  const steady = useSteadyOrder([...questions.keys()]);

  function reorder(next) {
    setOrder(next);
    steady.release();
    list.current?.scrollToOffset({offset: 0, animated: false});
  }

  const empty = (
    <QueryState query={query} skeleton="rows">
      {() => (
        <Text centered color="muted" style={styles.empty}>
          {t(`seminars.questions.empty.${state}`)}
        </Text>
      )}
    </QueryState>
  );

  return (
    <View style={styles.panel}>
      <View style={styles.head}>
        <Text heading={2} variant="rowTitle" weight={700} style={styles.title}>
          {questions.size > 0
            ? t('meetings.list.counted', {
                label: t('seminars.questions.title'),
                number: questions.size,
              })
            : t('seminars.questions.title')}
        </Text>
        {questions.size > 1 && (
          <Pills
            scroll
            label={t('seminars.questions.order')}
            value={order}
            onChange={reorder}
            options={Object.keys(QUESTION_ORDERS).map(value => ({
              value,
              label: t(`seminars.questions.by.${value}`),
            }))}
          />
        )}
      </View>
      <View style={styles.list} {...steady.handlers}>
        <FlatList
          ref={list}
          // Once voting has closed, nothing else here would let a keyboard scroll it.
          tabIndex={0}
          data={steady.ids}
          extraData={known}
          keyExtractor={id => id}
          keyboardShouldPersistTaps="handled"
          onScroll={({nativeEvent}) =>
            nativeEvent.contentOffset.y > 0 && steady.nudge()
          }
          ListEmptyComponent={empty}
          contentContainerStyle={styles.rows}
          renderItem={({item: id}) => (
            <QuestionRow
              question={questions.get(id)}
              isOpen={state === 'live'}
              {...{eventId, isHost}}
            />
          )}
        />
      </View>
      <AskBar seminar={seminar} onAsked={() => reorder('newest')} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1, gap: space.sm},
  head: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  title: {flexGrow: 1, paddingVertical: 11, paddingEnd: space.sm},
  list: {flex: 1},
  rows: {gap: space.sm, paddingBottom: space.xs},
  empty: {padding: space.xxl},
});
