import type { PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, PaperProvider } from "react-native-paper";

import { usePreferencesStore } from "@/lib/store/preferencesStore";

import { type Colors, darkColors, lightColors } from "./colors";
import { fontFamilies } from "./typography";
import { ColorsContext } from "./useColors";

function buildPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    roundness: 0,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: "normal", letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      inverseSurface: colors.heroTile,
      inverseOnSurface: colors.onHeader,
      inversePrimary: colors.primary,
    },
  };
}

const lightPaperTheme = buildPaperTheme(MD3LightTheme, lightColors);
const darkPaperTheme = buildPaperTheme(MD3DarkTheme, darkColors);

export function ThemeProvider({ children }: PropsWithChildren) {
  const systemAppearance = useColorScheme();
  const appearance = usePreferencesStore((state) => state.appearance);
  const isDark = (appearance === "system" ? systemAppearance : appearance) === "dark";
  return (
    <ColorsContext value={isDark ? darkColors : lightColors}>
      <PaperProvider theme={isDark ? darkPaperTheme : lightPaperTheme}>{children}</PaperProvider>
    </ColorsContext>
  );
}
