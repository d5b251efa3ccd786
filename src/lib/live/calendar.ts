export function startCalendar(): () => void {
  return () => {};
}
