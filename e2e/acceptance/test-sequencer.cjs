const Sequencer = require('@jest/test-sequencer').default;

const isAcceptanceTest = (test) => test.path.endsWith('acceptance.test.ts');

/** Starts with the acceptance file, the longest, so that two workers compile the app for one preset each. */
module.exports = class AcceptanceFirstSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    return [...sortedTests.filter(isAcceptanceTest), ...sortedTests.filter((test) => !isAcceptanceTest(test))];
  }
};
