export function startBackupCare(): () => void {
  return () => {};
}
