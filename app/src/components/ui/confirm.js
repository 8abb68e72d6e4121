import {createSignal} from './signal';

export const openQuestion = createSignal(null);

/** Asks in a dialog, and gives the answer. A question that another replaces counts as declined. */
export function confirm(question) {
  openQuestion.get()?.answer(false);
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
