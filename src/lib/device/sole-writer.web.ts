const LOCK = "diary-organizer";

let held: Promise<void> | undefined;

/** Each tab writes whole months from its own memory, so a second one waits for the first to close. */
export function becomeSoleWriter(onWait: () => void): Promise<void> {
  return (held ??= new Promise((resolve, reject) => {
    function holdUntilClosed() {
      resolve();
      return new Promise<never>(() => {});
    }
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return holdUntilClosed();
        onWait();
        return navigator.locks.request(LOCK, holdUntilClosed);
      })
      .catch(reject);
  }));
}
