import { act, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { deviceLockSetting } from "@/lib/device/lock-setting";

import { files } from "../fakes/files";
import { phone } from "../fakes/phone";
import { screenLock } from "../fakes/screen-lock";
import { launch, wait } from "./app";

export const MINUTE = 60_000;

/** Starts the app with the lock on. Its prompt waits for `answer`. */
export async function launchLocked(url = "/") {
  deviceLockSetting.write(true);
  screenLock.standingAnswer = undefined;
  await launch(url);
}

export async function launchUnlocked(url = "/") {
  await launchLocked(url);
  await answer("pass");
  screenLock.prompts = [];
}

export function isStoredOn() {
  return files.under("documents").includes("lock/on");
}

/** The lock's folder is there, and cannot be listed. */
export function spoilSetting() {
  files.folders.add("file:///app/documents/lock");
  files.failsToList = true;
}

export async function answer(how: Parameters<typeof screenLock.answer>[0]) {
  await act(() => screenLock.answer(how));
  await wait();
}

export async function report(state: "active" | "inactive" | "background") {
  act(() => phone.appStateListeners.forEach((listener) => listener(state)));
  await wait(0);
}

export async function leave() {
  if (Platform.OS === "ios") await report("inactive");
  await report("background");
}

export async function beAwayFor(ms: number) {
  await leave();
  await wait(ms);
  await report("active");
}

export function isLocked() {
  return screen.queryByRole("button", { name: "Unlock" }) !== null;
}

/**
 * Every text, value and name that could be seen, touched or spoken. A phone shows each screen and
 * layer outside its parent's view, so what hides one of them has to be inside it.
 */
export function exposed(): string[] {
  function walk(node, isHidden: boolean): string[] {
    if (typeof node === "string") return isHidden ? [] : [node];
    const { props, type } = node;
    const isOwnWindow = /^(RNSScreen|Modal|RCTModalHostView|RNSFullWindowOverlay)$/.test(type);
    const isOutermost = isOwnWindow && (type !== "RNSScreen" || "stackPresentation" in props);
    const isTransparent = [props.style].flat(Infinity).some((style) => style?.opacity === 0);
    const isSilent = props["aria-hidden"] || props.accessibilityElementsHidden;
    const hides = (isHidden && !isOutermost) || Boolean(isTransparent && isSilent);
    const own = [props.value, props.defaultValue, props["aria-label"], props.accessibilityLabel];
    return [
      ...(hides || isOwnWindow ? [] : own.filter((text) => typeof text === "string" && text)),
      ...(node.children ?? []).flatMap((child) => walk(child, hides)),
    ];
  }
  return [screen.toJSON()].flat().flatMap((root) => (root ? walk(root, false) : []));
}
