import { useLocalSearchParams } from "expo-router";

import { PicturePage } from "@/components/picture/picture-page";
import { MissingPage } from "@/components/shell/missing-page";
import { parsePeriod } from "@/lib/picture/period";

export default function PictureRoute() {
  const period = parsePeriod(useLocalSearchParams<{ period: string }>().period);
  return period ? <PicturePage period={period} /> : <MissingPage />;
}
