/** Settles like `promise`, or rejects with `createError()` after `timeoutMs`. */
export const withTimeout = (
  promise,
  timeoutMs,
  createError = () => new Error(`Timed out after ${timeoutMs} ms.`),
) => {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(createError()), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
};
