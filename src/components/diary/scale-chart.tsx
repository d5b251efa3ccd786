import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { daysOf, type Month } from "@/lib/dates";
import type { Reading, Trend } from "@/lib/diary/trend";
import { useTheme } from "@/lib/live/theme";
import { STEPS } from "@/lib/records/entry";

import { useTextZoom } from "../ui/measures";
import { Text } from "../ui/text";
import { dotColour } from "./dot-colour";
import { Dots } from "./dots";

export const BAR_OPACITY = 0.4;

const STEP_HEIGHT = 20;
const AXIS_WIDTH = 16;
const LABELLED_STEPS = [1, 3, 5];
const LABELLED_DAYS = [1, 7, 14, 21, 28];

type Props = { month: Month; width: number; mood?: Trend; energy?: Trend };

/** Mood as a line of dots over energy as bars. A day without a value has no mark. */
export function ScaleChart({ month, width, mood, energy }: Props) {
  const { palette } = useTheme();
  const zoom = useTextZoom();
  const left = AXIS_WIDTH * zoom;
  const rise = STEP_HEIGHT * Math.max(1, zoom * 0.7);
  const floor = rise * (STEPS.length + 0.4);
  const pitch = (width - left) / daysOf(month).length;

  const xOf = (day: number) => left + (day - 0.5) * pitch;
  const yOf = (step: number) => floor - step * rise;
  const rules = [0, ...STEPS].map((step) => `M${left} ${yOf(step)}H${width}`);
  const bars = readings(energy).map(({ day, step }) => `M${xOf(day)} ${floor}V${yOf(step)}`);
  const lines = (mood?.stretches ?? []).map(
    (stretch) => `M${stretch.map(({ day, step }) => `${xOf(day)} ${yOf(step)}`).join("L")}`,
  );
  const dots = readings(mood).map(({ day, step }) => ({
    x: xOf(day),
    y: yOf(step),
    radius: Math.min(5, pitch * 0.44),
    colour: dotColour(palette, step),
  }));

  function label(value: number, x: number, y: number) {
    const box = { left: x - left, top: y - 10 * zoom, width: 2 * left, height: 20 * zoom };
    return (
      <View key={value} style={[styles.label, box]}>
        <Text variant="caption" tone="muted">
          {value}
        </Text>
      </View>
    );
  }

  return (
    <View aria-hidden style={{ height: floor + 20 * zoom }}>
      <Svg width={width} height={floor + 1}>
        <Path d={rules.join("")} stroke={palette.well} />
        {energy && (
          <Path
            testID="energy-bars"
            d={bars.join("")}
            stroke={palette.muted}
            strokeOpacity={BAR_OPACITY}
            strokeWidth={pitch * 0.6}
          />
        )}
        {mood && (
          <Path
            testID="mood-line"
            d={lines.join("")}
            fill="none"
            stroke={palette.ink}
            strokeWidth={1.25}
            strokeLinejoin="round"
          />
        )}
        <Dots dots={dots} />
      </Svg>
      {LABELLED_STEPS.map((step) => label(step, left / 4, yOf(step)))}
      {LABELLED_DAYS.map((day) => label(day, xOf(day), floor + 12 * zoom))}
    </View>
  );
}

function readings(trend?: Trend): Reading[] {
  return trend?.stretches.flat() ?? [];
}

const styles = StyleSheet.create({
  label: { position: "absolute", alignItems: "center", justifyContent: "center" },
});
