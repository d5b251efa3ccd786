export function startTasks(): () => void {
  return () => {};
}
