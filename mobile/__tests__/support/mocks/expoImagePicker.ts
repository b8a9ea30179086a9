export { getCameraPermission as requestCameraPermissionsAsync } from "./expoCamera";

export const launchCameraAsync = jest.fn(async () => ({ assets: [{ uri: "file:///cache/camera.jpg" }] }));
export const launchImageLibraryAsync = jest.fn(async () => ({ assets: [{ uri: "file:///cache/library.jpg" }] }));
