import { createContext, useLayoutEffect, useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import type { Day } from "@/lib/dates";
import type { Neighbours } from "@/lib/diary/neighbours";

import { turnGesture } from "../dates/turn-gesture";
import { isSelecting } from "./is-selecting";

// The strip in which a phone's own swipe leads back.
const BACK_EDGE = 24;
const DATE_DEPTH = 110;
const ARRIVES_FROM = 32;
const SETTLE = { duration: 180, easing: Easing.out(Easing.cubic) };

/** Scrolls the lower edge of a view on the page into sight. */
export const RevealContext = createContext<(view: View) => void>(() => {});

type Props = Neighbours & {
  date: Day;
  onTurn: (date: Day) => void;
  /** Says whether the day's date has scrolled out of view. */
  onScroll: (isPastDate: boolean) => void;
  children: ReactNode;
};

/** Scrolls a day, starts each new one at its top, and turns with a swipe. */
export function PageTurner({ date, previous, next, onTurn, onScroll, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const shift = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  const shown = useRef(date);
  useLayoutEffect(() => {
    if (date === shown.current) return;
    const from = date > shown.current ? ARRIVES_FROM : -ARRIVES_FROM;
    shown.current = date;
    scroller.current?.scrollTo({ y: 0, animated: false });
    if (isMotionReduced) return;
    shift.set(withSequence(withTiming(from, { duration: 0 }), withTiming(0, SETTLE)));
  }, [date, isMotionReduced, shift]);

  const swipe = turnGesture((by, isFlick) => {
    const to = by > 0 ? next : previous;
    // A drag with a mouse selects text, so there only a flick turns the page.
    if (to && (isFlick || !isSelecting())) onTurn(to);
  })
    .withTestId("day-swipe")
    .hitSlop({ left: -BACK_EDGE })
    .onUpdate(({ translationX }) => {
      // The page follows the finger, and gives only a little where there is no day to turn to.
      const give = (translationX < 0 ? next : previous) ? 0.4 : 0.1;
      if (!isMotionReduced && !isSelecting()) shift.set(translationX * give);
    })
    .onFinalize(() => shift.set(withTiming(0, SETTLE)));

  function reveal(view: View) {
    if (!content.current) return;
    view.measureLayout(content.current, (_x, top, _width, viewHeight) => {
      const edge = top + viewHeight;
      if (edge > height * 0.6)
        scroller.current?.scrollTo({ y: edge - height / 3, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y > DATE_DEPTH)}
      contentContainerStyle={styles.fill}
    >
      <GestureDetector gesture={swipe} touchAction="pan-y" userSelect="auto" enableContextMenu>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, slide]}>
            <View ref={content} collapsable={false} style={[styles.fill, styles.content]}>
              <RevealContext value={reveal}>{children}</RevealContext>
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: { gap: 12, paddingHorizontal: 8, paddingBottom: 4 },
});
