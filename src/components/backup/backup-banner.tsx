export function BackupBanner() {
  return null;
}
