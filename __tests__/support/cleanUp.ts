import '../../dev/emulators/environment';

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
