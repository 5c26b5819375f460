import '../../dev/emulators/environment';
import { setImmediate as nextTurn } from 'node:timers/promises';

// Loading a test file can block for longer than an emulator keeps an idle
// connection. Two turns let fetch see that it was closed, and open another.
async function noticeClosedConnections() {
  await nextTurn();
  await nextTurn();
}
beforeAll(noticeClosedConnections);
beforeEach(noticeClosedConnections);

const tasks = [];

/** Runs the task when the current test has ended. */
export function afterThisTest(task) {
  tasks.push(task);
}

afterEach(async () => {
  for (const task of tasks.splice(0).reverse()) {
    await task();
  }
});

// Node parses a reply outside Jest's sandbox, and Firestore would refuse to
// write back the lists in it, which are not instances of the sandbox's Array.
Response.prototype.json = async function () {
  return JSON.parse(await this.text());
};
