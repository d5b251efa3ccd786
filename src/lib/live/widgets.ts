export function startWidgets(): () => void {
  return () => {};
}
