import { type PropsWithChildren, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import {
  CANVAS_WIDTH,
  clampZoom,
  fitInside,
  getFocusZoom,
  type Region,
  type Size,
  type Zoom,
} from "@/lib/photos/zoomGeometry";
import { overlayColors } from "@/lib/theme/colors";

const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP_SCALE = 2.5;

type Props = PropsWithChildren<{ aspectRatio: number; focusRegion?: Region }>;

function ZoomableContent({ aspectRatio, focusRegion, viewport, children }: Props & { viewport: Size }) {
  const content = fitInside(aspectRatio, viewport);
  const target = focusRegion ? getFocusZoom(focusRegion, content, viewport) : INITIAL_ZOOM;
  const zoom = useSharedValue(target);

  useEffect(() => {
    zoom.set(withTiming({ scale: target.scale, x: target.x, y: target.y }));
  }, [zoom, target.scale, target.x, target.y]);

  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { scale, x, y } = zoom.get();
    zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, content, viewport));
  });
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    const { scale, x, y } = zoom.get();
    const ratio = clampZoom({ scale: scale * scaleChange, x, y }, content, viewport).scale / scale;
    zoom.set(clampZoom({ scale: scale * ratio, x: x * ratio, y: y * ratio }, content, viewport));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const offset = { x: (viewport.width / 2 - x) * scale, y: (viewport.height / 2 - y) * scale };
      zoom.set(withTiming(clampZoom({ scale, ...offset }, content, viewport)));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: (scale * content.width) / CANVAS_WIDTH }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch, doubleTap)}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.centered]}>
        <Animated.View
          style={[styles.centered, { width: CANVAS_WIDTH, height: CANVAS_WIDTH / aspectRatio }, animatedStyle]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Fits its children in the free space, with pinch, pan and double tap, and moves to `focusRegion` when that changes. */
export function ZoomableView(props: Props) {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      testID="zoomable-view"
      style={styles.viewport}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
    >
      {viewport.width > 0 && viewport.height > 0 && <ZoomableContent viewport={viewport} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden", backgroundColor: overlayColors.viewfinder },
  centered: { alignItems: "center", justifyContent: "center" },
});
