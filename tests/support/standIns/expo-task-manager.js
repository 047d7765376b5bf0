// A task's definition lasts as long as the JavaScript does. Its registration outlives the app.
const executors = new Map();

export const isTaskDefined = (name) => executors.has(name);

export function defineTask(name, executor) {
  if (name && typeof name === 'string' && typeof executor === 'function')
    executors.set(name, executor);
}

/** What the system does when it wakes the app. Like it, this drops a task that is not defined. */
export function runRegisteredTasks() {
  const { backgroundTasks = new Map() } = globalThis.device;
  return Promise.all(
    [...backgroundTasks.keys()].map((taskName) =>
      executors.has(taskName)
        ? executors.get(taskName)({ data: null, error: null, executionInfo: { taskName } })
        : void backgroundTasks.delete(taskName),
    ),
  );
}
