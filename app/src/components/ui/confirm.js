import {createSignal} from './signal';

export const openQuestion = createSignal(null);

/** Declines the open question, for when what it is about has gone. */
export const dismissQuestion = () => openQuestion.get()?.answer(false);

/** Asks in a dialog, and gives the answer. A question that another replaces counts as declined. */
export function confirm(question) {
  dismissQuestion();
  return new Promise(resolve =>
    openQuestion.set({
      ...question,
      answer(isConfirmed) {
        openQuestion.set(null);
        resolve(isConfirmed);
      },
    }),
  );
}
