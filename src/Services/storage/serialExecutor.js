/** Returns a function that runs async tasks one at a time, in the order of the calls. */
export const createSerialExecutor = () => {
    let lastTask = Promise.resolve();
    return task => {
        const result = lastTask.then(task);
        lastTask = result.catch(() => {});
        return result;
    };
};

/** Returns `action` with its calls run one at a time, so that each sees the previous one's write. */
export const serializeCalls = action => {
    const runSerially = createSerialExecutor();
    return (...args) => runSerially(() => action(...args));
};
