export function SafetyCopyOffer() {
  return null;
}
