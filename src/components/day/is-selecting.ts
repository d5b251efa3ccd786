/** Whether a drag is selecting text. A phone selects with handles, which take the touch. */
export function isSelecting(): boolean {
  return false;
}
