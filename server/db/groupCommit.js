export const COMMIT_WINDOW_MS = 25;

/**
 * Returns `runInGroupCommit(work)`, which shares one transaction, and so one fsync, among all work
 * submitted within a window. Its promise settles after the commit. If the transaction fails,
 * every promise of the group rejects.
 *
 * The window is measured from the previous commit's start, so an idle server commits at once.
 * It batches I/O and has no business meaning, so it uses real time and not the injected clock.
 */
export const createGroupCommit = (runTransaction) => {
  let pendingTasks = [];
  let lastCommitAt = -Infinity;

  const commitPendingTasks = () => {
    const tasks = pendingTasks;
    pendingTasks = [];
    lastCommitAt = performance.now();
    try {
      const results = runTransaction(() => tasks.map((task) => task.work()));
      tasks.forEach((task, taskIndex) => task.resolve(results[taskIndex]));
    } catch (error) {
      for (const task of tasks) task.reject(error);
    }
  };

  return (work) =>
    new Promise((resolve, reject) => {
      pendingTasks.push({ work, resolve, reject });
      if (pendingTasks.length > 1) return;
      setTimeout(
        commitPendingTasks,
        Math.max(0, lastCommitAt + COMMIT_WINDOW_MS - performance.now()),
      );
    });
};
