import type { KeyboardEvent } from "react";

import type { ArrowAction } from "./arrow-keys";

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

export function arrowKeys(action: ArrowAction) {
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      const step = STEPS[event.key];
      if (step === undefined || event.altKey || event.ctrlKey || event.metaKey) return;
      event.preventDefault();
      const radios = [...event.currentTarget.querySelectorAll<HTMLElement>("[role=radio]")];
      const index = radios.findIndex((radio) => radio === event.target);
      const next = radios.at((index + step) % radios.length);
      next?.focus();
      if (action === "choose") next?.click();
    },
  };
}
