import { useIsFocused } from "expo-router";
import { useEffect } from "react";

/** Acts on Escape while the page is in front, unless the key is for a dialog or an input method. */
export function useEscape(onEscape: () => void): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    let isForPage = false;
    function press({ key, isComposing }: KeyboardEvent) {
      isForPage = key === "Escape" && !isComposing && !document.querySelector("[aria-modal]");
    }
    // A dialog closes when the key comes up, so one that opened on the way down would close at once.
    function release({ key }: KeyboardEvent) {
      if (key === "Escape" && isForPage) onEscape();
      isForPage = false;
    }
    const listening = new AbortController();
    // Text fields stop their key events from bubbling.
    const options = { capture: true, signal: listening.signal };
    document.addEventListener("keydown", press, options);
    document.addEventListener("keyup", release, options);
    return () => listening.abort();
  }, [isFocused, onEscape]);
}
