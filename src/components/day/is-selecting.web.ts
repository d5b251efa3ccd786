export function isSelecting(): boolean {
  return getSelection()?.type === "Range";
}
