import { Path } from "react-native-svg";

export type Dot = { x: number; y: number; radius: number; colour: string };

/** Any number of dots as one path for each colour, since on a phone every shape is a view. */
export function Dots({ dots, outline }: { dots: readonly Dot[]; outline?: string }) {
  const paths = new Map<string, string>();
  for (const { x, y, radius: r, colour } of dots) {
    const circle = `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
    paths.set(colour, (paths.get(colour) ?? "") + circle);
  }
  return [...paths].map(([colour, d]) => (
    <Path key={colour} d={d} fill={colour} stroke={outline} />
  ));
}
