import { useReducedMotion } from "react-native-reanimated";

import { useColors } from "./useColors";

export function useStackOptions() {
  const colors = useColors();
  const animation = useReducedMotion() ? "none" : "default";
  return {
    headerShown: false,
    // From iOS 26, swiping back starts anywhere by default, and would compete with panning a photo.
    fullScreenGestureEnabled: false,
    animation,
    contentStyle: { backgroundColor: colors.background },
  } as const;
}
