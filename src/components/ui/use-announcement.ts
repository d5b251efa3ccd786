import { useEffect, useRef } from "react";

import { announce } from "./announce";

/** Has a phone's screen reader say these words when they change. `aria-live` works only in a browser. */
export function useAnnouncement(words: string | undefined): void {
  const said = useRef(words);
  useEffect(() => {
    if (words && words !== said.current) announce(words);
    said.current = words;
  }, [words]);
}
