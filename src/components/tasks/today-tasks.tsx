export function TodayTasks() {
  return null;
}
