import { useState } from "react";
import { View } from "react-native";

// The library's own mock lacks `useReducedMotion`, and loads the whole library in every test file.

function createSharedValue(initialValue) {
  let value = initialValue;
  return { get: () => value, set: (nextValue) => (value = nextValue) };
}

export const useSharedValue = (initialValue) => useState(() => createSharedValue(initialValue))[0];
export const useAnimatedStyle = (getStyle) => getStyle();
export const useEvent = () => undefined;
export const useReducedMotion = () => false;
export const withTiming = (value) => value;

export default { View, createAnimatedComponent: (component) => component };
