/** Long enough for the page that a reload replaces to let go. */
const WAIT_MS = 3000;

let held = false;

/** The browser's SQLite files can be open in one tab only. The lock lasts as long as this page. */
export function claimDatabases(): Promise<void> {
  if (held) return Promise.resolve();
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('databases', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        held = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new Error('The app is open in another tab. Close that one, then try again.')));
  });
}
