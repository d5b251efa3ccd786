import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

export function tick(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
