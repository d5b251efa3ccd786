import Cloud from "lucide-react-native/icons/cloud";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import House from "lucide-react-native/icons/house";
import Music from "lucide-react-native/icons/music";
import Plane from "lucide-react-native/icons/plane";
import Smile from "lucide-react-native/icons/smile";
import UsersRound from "lucide-react-native/icons/users-round";
import Utensils from "lucide-react-native/icons/utensils";
import { View } from "react-native";

import { useI18n } from "@/lib/live/i18n";
import { SHEETS, type SheetId } from "@/lib/stickers/catalogue";
import { TOUCH } from "@/lib/theme";

import { Icon, type Glyph } from "../ui/icon";
import { pick, themedStyles } from "../ui/styles";
import { Touchable } from "../ui/touchable";

const ICONS: Record<SheetId, Glyph> = {
  feelings: Smile,
  weather: Cloud,
  people: UsersRound,
  health: HeartPulse,
  food: Utensils,
  home: House,
  hobbies: Music,
  outings: Plane,
};

type Props = { current: string | undefined; onJump: (sheet: SheetId) => void };

/** A button for each sheet of stickers, with the one in view marked. */
export function SheetJumps({ current, onJump }: Props) {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <View role="group" aria-label={t("stickers.jump")} style={styles.bar}>
      {SHEETS.map(({ id }) => (
        <Touchable
          key={id}
          aria-label={t(`stickers.${id}`)}
          pressed={id === current}
          onPress={() => onJump(id)}
          style={pick(styles, "jump", { current: id === current })}
        >
          <Icon icon={ICONS[id]} tone={id === current ? "accent" : "muted"} size={22} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { flexDirection: "row", borderBottomWidth: 1, borderColor: palette.hairline },
  jump: {
    flex: 1,
    height: TOUCH,
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: 2,
    borderColor: "transparent",
  },
  current: { borderColor: palette.accent },
}));
