import {setTimeout} from 'node:timers/promises';

const PATIENCE = 90_000;

/** Waits until `holds()`. */
export async function until(holds) {
  const deadline = Date.now() + PATIENCE;
  while (!(await holds())) {
    if (Date.now() > deadline) {
      throw new Error(`never held: ${holds}`);
    }
    await setTimeout(10);
  }
}
