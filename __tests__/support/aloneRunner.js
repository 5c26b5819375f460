const { default: TestRunner } = require('jest-runner');

/** Jest gives each runner its own turn, so these files share the emulators with none. */
module.exports = class extends TestRunner {
  isSerial = true;
};
