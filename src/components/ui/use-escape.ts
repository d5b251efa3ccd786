/** Acts on the Escape key in a browser. A phone has its back gesture. */
export function useEscape(_onEscape: () => void): void {}
