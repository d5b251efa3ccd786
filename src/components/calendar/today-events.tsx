export function TodayEvents() {
  return null;
}
