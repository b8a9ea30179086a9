import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { StyleSheet } from "react-native";

export const fontAssets = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extraBold: "Inter_800ExtraBold",
} satisfies Record<string, keyof typeof fontAssets>;

const { regular, medium, semiBold, bold, extraBold } = fontFamilies;

export const textVariants = StyleSheet.create({
  brand: { fontFamily: extraBold, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  display: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  header: { fontFamily: extraBold, fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
  longHeader: { fontFamily: extraBold, fontSize: 16, lineHeight: 20 },
  subtitle: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  lead: { fontFamily: regular, fontSize: 19, lineHeight: 28 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  bodyMedium: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: semiBold, fontSize: 11, lineHeight: 16 },
  label: { fontFamily: bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: "uppercase" },
});

export type TextVariant = keyof typeof textVariants;
