import type { SliderFrameProps } from "./slider-frame";

/** In a browser the slider is a real input, but passes no name on to it. */
export function SliderFrame({ label, words, children }: SliderFrameProps) {
  function name(frame: HTMLDivElement | null) {
    const input = frame?.querySelector("input");
    input?.setAttribute("aria-label", label);
    input?.setAttribute("aria-valuetext", words);
  }
  return (
    <div ref={name} style={{ display: "flex" }}>
      {children}
    </div>
  );
}
