import type { PropsWithChildren } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { createStylesHook } from "@/lib/theme/useColors";

import { Header, type HeaderProps } from "./Header";
import { SyncBanner } from "./SyncBanner";

/** The frame of every screen. It shrinks above the keyboard, so a footer stays within reach. */
export function Screen({ children, ...headerProps }: PropsWithChildren<HeaderProps>) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header {...headerProps} />
      <SyncBanner />
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
