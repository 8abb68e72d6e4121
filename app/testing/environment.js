const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    // The server's test helpers are ES modules for Node, so they load outside the sandbox.
    this.global.serverTesting = {
      ...(await import('../../server/testing/server.js')),
      ...(await import('../../server/testing/show.js')),
      ...(await import('../../server/testing/seminars.js')),
      ...(await import('../../server/testing/streams.js')),
    };
    // NetInfo and RTK Query keep timers that only the end of the app would stop.
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
