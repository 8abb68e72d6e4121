const forget = () => {};

/** Gives a function that runs the work handed to it one piece at a time, in order. */
export function createQueue() {
  let last = Promise.resolve();
  return work => {
    const result = last.then(work);
    last = result.then(forget, forget);
    return result;
  };
}
