import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { loadFont, type Font } from "@/lib/device/fonts";
import { deviceRegion } from "@/lib/device/locale";
import { applyWindowTheme } from "@/lib/device/window";
import { createFormat, type Region } from "@/lib/i18n/format";
import { translatorFor } from "@/lib/i18n/translate";
import { useData } from "@/lib/live/hooks";
import { I18nContext } from "@/lib/live/i18n";
import { foregrounds } from "@/lib/live/now";
import { ThemeContext } from "@/lib/live/theme";
import { PALETTES } from "@/lib/theme";

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const theme = useData((data) => data.settings.theme);
  const textScale = useData((data) => data.settings.textScale);
  const language = useData((data) => data.settings.language);
  const font = useLoadedFont(useData((data) => data.settings.font));
  const region = useRegion();
  const systemScheme = useColorScheme();

  const name = theme === "system" ? (systemScheme === "dark" ? "dark" : "light") : theme;
  const palette = PALETTES[name];
  const t = translatorFor(language);
  const format = createFormat(language, region);
  const base = name === "dark" ? DarkTheme : DefaultTheme;
  const colors = {
    primary: palette.accent,
    background: palette.page,
    card: palette.card,
    text: palette.ink,
    border: palette.hairline,
    notification: palette.danger,
  };

  useEffect(() => applyWindowTheme({ theme, palette, language }), [theme, palette, language]);

  return (
    <ThemeContext value={{ palette, font, textScale }}>
      <I18nContext value={{ language, t, format }}>
        <ThemeProvider value={{ ...base, colors }}>
          <StatusBar style={name === "dark" ? "light" : "dark"} />
          {children}
        </ThemeProvider>
      </I18nContext>
    </ThemeContext>
  );
}

/** Only the chosen font is loaded. Until it is, or if it cannot be, the last one stays. */
function useLoadedFont(chosen: Font): Font {
  const [loaded, setLoaded] = useState<Font>("system");
  useEffect(() => {
    let isChosen = true;
    loadFont(chosen).then(
      () => isChosen && setLoaded(chosen),
      () => undefined,
    );
    return () => {
      isChosen = false;
    };
  }, [chosen]);
  return loaded;
}

function useRegion(): Region {
  const [region, setRegion] = useState(deviceRegion);
  useEffect(
    () =>
      foregrounds.subscribe(() => {
        const next = deviceRegion();
        setRegion((last) => (JSON.stringify(last) === JSON.stringify(next) ? last : next));
      }),
    [],
  );
  return region;
}
