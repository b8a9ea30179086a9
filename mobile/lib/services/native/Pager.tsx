import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import PagerView from "react-native-pager-view";
import { useReducedMotion } from "react-native-reanimated";

import type { PagerProps } from "../types";

export function Pager({ pageIndex, onPageChange, children }: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) pagerRef.current?.setPageWithoutAnimation(pageIndex);
    else pagerRef.current?.setPage(pageIndex);
  }, [pageIndex, isMotionReduced]);

  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      initialPage={initialPageIndex}
      keyboardDismissMode="on-drag"
      onPageSelected={({ nativeEvent }) => {
        if (nativeEvent.position !== pageIndex) onPageChange(nativeEvent.position);
      }}
    >
      {children.map((page, index) => (
        <View key={page.key} collapsable={false} aria-hidden={index !== pageIndex}>
          {Math.abs(index - pageIndex) <= 1 && page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
