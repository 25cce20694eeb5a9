const DefaultSequencer = require("@jest/test-sequencer").default;
const partition = require("lodash/partition");

const WHOLE_APP_TEST_PATH = /[\\/]test[\\/](acceptance|flows)[\\/]/;

/**
 * Runs the whole-app tests first. Each ends over `workerIdleMemoryLimit`, and a worker that restarts
 * after the last file misses Jest's 500 ms exit timeout.
 */
module.exports = class WholeAppFirstSequencer extends DefaultSequencer {
  sort(tests) {
    return partition(super.sort(tests), ({ path }) => WHOLE_APP_TEST_PATH.test(path)).flat();
  }
};
