/** Returns a function that runs each operation after the previous one has settled, and resolves to its result. */
export const createSerialRunner = () => {
  let lastOperation = Promise.resolve();
  return operation => {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  };
};
