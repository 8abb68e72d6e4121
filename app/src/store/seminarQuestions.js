// The open seminar's questions and viewers. Replies and socket news arrive in any order, and
// each question's `version` says which is the newer.
import {createSlice} from '@reduxjs/toolkit';
import {socket} from '../services/socket';
import {api} from './api';
import {addSlice, onSocket} from './index';
import {seminarPath} from './seminars';

const NONE = {};

/** News may hold only a part of a question, so even older news can add to what is known. */
function merge(state, seminarId, items) {
  state.questions[seminarId] ??= {};
  const all = state.questions[seminarId];
  for (const news of items) {
    const known = all[news.id];
    all[news.id] =
      known?.version > news.version ? {...news, ...known} : {...known, ...news};
  }
}

const audience = createSlice({
  name: 'seminarAudience',
  initialState: {questions: {}, viewers: {}},
  reducers: {
    questionsHeard: (state, {payload: {seminarId, items}}) =>
      merge(state, seminarId, items),

    /** What was known `before` the read, and is neither in it nor changed since, has gone. */
    questionsRead(state, {payload: {seminarId, items, before}}) {
      merge(state, seminarId, items);
      const all = state.questions[seminarId];
      const listed = new Set(items.map(({id}) => id));
      for (const {id, version} of Object.values(before)) {
        if (!listed.has(id) && all[id]?.version === version) {
          delete all[id];
        }
      }
    },

    questionsLeft(state, {payload: seminarId}) {
      delete state.questions[seminarId];
    },
    viewersCounted(state, {payload: {seminarId, count}}) {
      state.viewers[seminarId] = count;
    },
  },
  selectors: {
    selectQuestions: (state, seminarId) => state.questions[seminarId] ?? NONE,
    selectViewers: (state, seminarId) => state.viewers[seminarId] ?? 0,
  },
});
addSlice(audience);

const {questionsHeard, questionsRead, questionsLeft, viewersCounted} =
  audience.actions;
export const {selectQuestions, selectViewers} = audience.selectors;

const heard = question =>
  questionsHeard({seminarId: question.seminarId, items: [question]});

const questionsPath = ({eventId, seminarId}) =>
  `${seminarPath({eventId, id: seminarId})}/questions`;

const changing = query => ({
  query,
  onQueryStarted: (_input, {dispatch, queryFulfilled}) =>
    queryFulfilled.then(
      ({data}) => {
        dispatch(heard(data));
        // Only a reply says how this person voted, however many voted after them.
        const {id, seminarId, voted} = data;
        dispatch(heard({id, seminarId, voted}));
      },
      () => {},
    ),
});

const questionsApi = api.injectEndpoints({
  endpoints: build => ({
    questions: build.query({
      query: questionsPath,
      keepUnusedDataFor: 0,
      // Nobody tells a closed screen that a question was hidden or deleted.
      async onCacheEntryAdded({seminarId}, {dispatch, cacheEntryRemoved}) {
        await cacheEntryRemoved;
        dispatch(questionsLeft(seminarId));
      },
      onQueryStarted({seminarId}, {dispatch, getState, queryFulfilled}) {
        const before = selectQuestions(getState(), seminarId);
        queryFulfilled.then(
          ({data: {items}}) =>
            dispatch(questionsRead({seminarId, items, before})),
          () => {},
        );
      },
    }),
    askQuestion: build.mutation(
      changing(({text, clientId, ...seminar}) => ({
        method: 'post',
        url: questionsPath(seminar),
        data: {text, clientId},
      })),
    ),
    voteOnQuestion: build.mutation(
      changing(({id, voted, ...seminar}) => ({
        method: voted ? 'put' : 'delete',
        url: `${questionsPath(seminar)}/${id}/vote`,
      })),
    ),
    moderateQuestion: build.mutation(
      changing(({id, marks, ...seminar}) => ({
        method: 'patch',
        url: `${questionsPath(seminar)}/${id}`,
        data: marks,
      })),
    ),
  }),
});

export const {
  useQuestionsQuery,
  useAskQuestionMutation,
  useVoteOnQuestionMutation,
  useModerateQuestionMutation,
} = questionsApi;

/** Reads the list again, if it is on screen, after any read that is under way. */
const reread = args => async (dispatch, getState) => {
  const {questions} = questionsApi.endpoints;
  await dispatch(api.util.getRunningQueryThunk('questions', args));
  if (!questions.select(args)(getState()).isUninitialized) {
    dispatch(questions.initiate(args, {subscribe: false, forceRefetch: true}));
  }
};

onSocket('question:new', (question, {dispatch}) => dispatch(heard(question)));
onSocket('question:update', (question, {dispatch, getState, eventId}) => {
  const {id, seminarId, hidden} = question;
  const isUnknown = !selectQuestions(getState(), seminarId)[id]?.text;
  dispatch(heard(question));
  // The text of a hidden question is sent to nobody, but a host may read it.
  const schedule = api.endpoints.seminars.select({eventId})(getState()).data;
  if (
    hidden &&
    isUnknown &&
    schedule?.items.find(one => one.id === seminarId)?.isHost
  ) {
    dispatch(reread({eventId, seminarId}));
  }
});
onSocket('question:upvote', (votes, {dispatch}) =>
  dispatch(questionsHeard(votes)),
);
onSocket('seminar:viewers', (viewers, {dispatch}) =>
  dispatch(viewersCounted(viewers)),
);

// Several parts of a screen share one watch, and the socket follows the last that asked.
const watchers = [];

async function follow(dispatch) {
  const args = watchers.at(-1);
  // A lost link ends in another `connect`, and the screen itself says if the seminar is gone.
  const answer = await socket
    .request(args ? 'seminar:watch' : 'seminar:unwatch', args ?? {})
    .catch(() => undefined);
  if (args && answer) {
    dispatch(viewersCounted({...args, ...answer}));
    dispatch(reread(args));
  }
}

onSocket('connect', (_, {dispatch}) => watchers.length > 0 && follow(dispatch));

/** A thunk that gives the way to stop. `args` are `{eventId, seminarId}`. */
export const watchSeminar = args => dispatch => {
  function change(edit) {
    const before = watchers.at(-1)?.seminarId;
    edit();
    if (watchers.at(-1)?.seminarId !== before) {
      follow(dispatch);
    }
  }
  change(() => watchers.push(args));
  return () => change(() => watchers.splice(watchers.indexOf(args), 1));
};
