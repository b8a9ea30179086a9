import { createPermissionHook } from "expo";
import { useEffect, useEffectEvent, useImperativeHandle } from "react";

export const cameraPermission = { granted: true };

export async function getCameraPermission() {
  return { ...cameraPermission };
}

export const useCameraPermissions = createPermissionHook({
  getMethod: getCameraPermission,
  requestMethod: getCameraPermission,
});

export function CameraView({ ref, onCameraReady }) {
  const notifyReady = useEffectEvent(onCameraReady);
  useEffect(() => void notifyReady(), []);
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: "file:///cache/camera.jpg" }) }));
  return null;
}
