/** Returns a function that runs tasks with the same `key` one after another, and tasks with different keys concurrently. */
export function createKeyedQueue() {
    const lastTasks = new Map<string, Promise<unknown>>();

    return async function runInQueue<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
        const previousTask = lastTasks.get(key) ?? Promise.resolve();
        const queuedTask = previousTask.then(task, task);
        lastTasks.set(key, queuedTask);
        try {
            return await queuedTask;
        } finally {
            if (lastTasks.get(key) === queuedTask) lastTasks.delete(key);
        }
    };
}
