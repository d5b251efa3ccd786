import { PixelRatio, Platform } from "react-native";
import type Svg from "react-native-svg";

/** A drawing that is on screen, drawn again as a PNG of this size in pixels. */
export async function capturePng(
  svg: Svg,
  { width, height }: { width: number; height: number },
): Promise<Uint8Array<ArrayBuffer>> {
  // iOS takes the size in points, and answers with nothing if it could not draw.
  const scale = Platform.OS === "ios" ? PixelRatio.get() : 1;
  const base64 = await new Promise<string | undefined>((resolve) =>
    svg.toDataURL(resolve, { width: width / scale, height: height / scale }),
  );
  if (!base64) throw new Error("The picture was not drawn");
  const binary = atob(base64);
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}
