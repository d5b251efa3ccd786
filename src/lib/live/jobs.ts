/** Work that runs beside the screens while the diary is open. Each returns its own stop. */
export const JOBS: readonly (() => () => void)[] = [];
