/** The server's only source of time, so that tests can move it. */
export function createClock(now = Date.now) {
  return {now, iso: (offset = 0) => new Date(now() + offset).toISOString()};
}
