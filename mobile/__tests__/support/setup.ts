import { format } from "node:util";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));

jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
jest.mock("expo-camera", () => jest.requireActual("./mocks/expoCamera"));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-crypto", () => jest.requireActual("./mocks/expoCrypto"));
jest.mock("expo-image", () => jest.requireActual("./mocks/expoImage"));
jest.mock("expo-image-manipulator", () => jest.requireActual("./mocks/expoImageManipulator"));
jest.mock("expo-image-picker", () => jest.requireActual("./mocks/expoImagePicker"));
jest.mock("react-native-reanimated", () => jest.requireActual("./mocks/reanimated"));
// expo-router's testing library replaces the mock above with this module.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("./mocks/reanimated"));

let warnings: string[] = [];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-09T10:00:00Z") });
  warnings = [];
  for (const level of ["warn", "error"] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(format(...parts)));
  }
});

afterEach(() => {
  expect(warnings).toEqual([]);
});
