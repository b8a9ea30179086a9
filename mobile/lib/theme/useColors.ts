import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { type Colors, darkColors, lightColors } from "./colors";

export const ColorsContext = createContext(lightColors);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Builds one style sheet per appearance, and returns the hook that selects the current one. */
export function createStylesHook<T extends StyleSheet.NamedStyles<T>>(buildStyles: (colors: Colors) => T): () => T {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useColors() === darkColors ? darkStyles : lightStyles;
  };
}
