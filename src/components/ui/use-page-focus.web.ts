import { useEffect, useRef } from "react";

/** Gives a page the keyboard's focus when it opens, and hands it back to where it was on return. */
export function usePageFocus(isFocused: boolean) {
  const ref = useRef<HTMLElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    const page = ref.current;
    if (!page || !isFocused) return;
    const active = document.activeElement;
    if (active === document.body || !active?.checkVisibility({ visibilityProperty: true })) {
      (lastFocused.current?.isConnected ? lastFocused.current : page).focus({
        preventScroll: true,
      });
    }

    function remember() {
      const element = document.activeElement;
      if (element instanceof HTMLElement && page?.contains(element)) lastFocused.current = element;
    }
    remember();
    page.addEventListener("focusin", remember);
    return () => page.removeEventListener("focusin", remember);
  }, [isFocused]);

  return { ref, tabIndex: -1 };
}
