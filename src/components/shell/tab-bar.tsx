import { useIsFocused } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ListChecks from "lucide-react-native/icons/list-checks";
import NotebookText from "lucide-react-native/icons/notebook-text";
import PenLine from "lucide-react-native/icons/pen-line";
import Settings from "lucide-react-native/icons/settings";
import { Platform, useWindowDimensions, View } from "react-native";

import { useI18n } from "@/lib/live/i18n";
import { PAGE_WIDTH, TOUCH } from "@/lib/theme";

import { Icon } from "../ui/icon";
import { useTextZoom } from "../ui/measures";
import { hiddenUnless, themedStyles } from "../ui/styles";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

const TABS = [
  { route: "index", title: "shell.today", icon: PenLine },
  { route: "diary", title: "shell.diary", icon: NotebookText },
  { route: "calendar", title: "shell.calendar", icon: CalendarDays },
  { route: "tasks", title: "shell.tasks", icon: ListChecks },
  { route: "settings", title: "shell.settings", icon: Settings },
] as const;

// iOS gives the role "tab" no trait, so VoiceOver would not say that it can be pressed.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";
const LABEL_SIZE = 12;
const LABEL_GAP = 6;

/** Labels grow with the text size for as long as all five fit side by side. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t, language } = useI18n();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  const zoom = useTextZoom();

  const letterWidth = language === "ja" ? 1 : 0.62;
  const ems = TABS.map(({ title }) => Math.max(3.5, t(title).length * letterWidth));
  const room = width - TABS.length * LABEL_GAP;
  const largest = room / ems.reduce((sum, em) => sum + em);
  const fontSize = Math.min(LABEL_SIZE * zoom, largest);

  function open(name: string) {
    // A screen hears this when its own tab is tapped again, and goes to its top.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: insets.bottom }, hiddenUnless(isFocused)]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, title, icon }, index) => {
          const isCurrent = state.routes[state.index]?.name === route;
          const tone = isCurrent ? "accent" : "muted";
          return (
            <Touchable
              key={route}
              role={TAB_ROLE}
              aria-selected={isCurrent}
              onPress={() => open(route)}
              style={[styles.tab, { minWidth: (ems[index] ?? 0) * fontSize + LABEL_GAP }]}
            >
              <Icon icon={icon} tone={tone} size={24} />
              <Text
                variant="label"
                tone={tone}
                allowFontScaling={false}
                style={{ fontSize, lineHeight: fontSize * 1.4 }}
              >
                {t(title)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.hairline },
  tabs: { flexDirection: "row", width: "100%", maxWidth: PAGE_WIDTH, alignSelf: "center" },
  tab: { flex: 1, minHeight: TOUCH, alignItems: "center", gap: 2, paddingVertical: 8 },
}));
