/** Wraps a native operation whose failure the user cannot act on: it logs the error and resolves to `fallback`. */
export function catchFailure(operation, fallback) {
  return async (...args) => {
    try {
      return await operation(...args);
    } catch (error) {
      console.warn(`${operation.name} failed`, error);
      return fallback;
    }
  };
}
