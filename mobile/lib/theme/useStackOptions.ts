import { useReducedMotion } from "react-native-reanimated";

import { useColors } from "./useColors";

export function useStackOptions() {
  const colors = useColors();
  const animation = useReducedMotion() ? "none" : "default";
  return { headerShown: false, animation, contentStyle: { backgroundColor: colors.background } } as const;
}
