const cleanups = [];

/** Runs `cleanup` after the current test. */
export function registerCleanup(cleanup) {
  cleanups.push(cleanup);
}

export function runCleanups() {
  cleanups.splice(0).forEach(cleanup => cleanup());
}
