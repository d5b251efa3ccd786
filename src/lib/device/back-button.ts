/** A phone's back gesture goes through the navigator, which can ask. Only a browser needs this. */
export function interceptBackButton(_shouldStop: () => boolean, _onStop: () => void): () => void {
  return () => {};
}
