const { default: Sequencer } = require('@jest/test-sequencer');

const runsAlone = test => test.context.config.displayName.name === 'alone';

module.exports = class extends Sequencer {
  sort(tests) {
    return super
      .sort(tests)
      .sort((one, other) => runsAlone(one) - runsAlone(other));
  }
};
