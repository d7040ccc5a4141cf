/**
 * Runs the first task at once and later ones at most once per `intervalMs`.
 * Only the latest waiting task runs; a skipped one resolves undefined.
 */
export function createThrottle(intervalMs) {
  let timer = null;
  let waiting = null;

  function scheduleTask(task) {
    if (timer === null) {
      timer = setTimeout(runWaitingTask, intervalMs);
      return task();
    }
    skipWaitingTask();
    return new Promise(resolve => {
      waiting = {task, resolve};
    });
  }

  function runWaitingTask() {
    const next = waiting;
    timer = null;
    waiting = null;
    next?.resolve(scheduleTask(next.task));
  }

  function skipWaitingTask() {
    waiting?.resolve();
    waiting = null;
  }

  function close() {
    skipWaitingTask();
    clearTimeout(timer);
  }

  return {scheduleTask, skipWaitingTask, close};
}
