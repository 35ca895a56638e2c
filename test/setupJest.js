// The test doubles that these libraries publish for their native parts.
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
require("react-native-reanimated").setUpTests();

// Fonts are loaded once, so that no icon renders again outside act().
beforeAll(() => require("expo-font").loadAsync(require("@/theme/fonts").FONT_SOURCES));

// React Native's preset lacks this method of host components. Tests give sizes in `layout` events.
require("react-native").View.prototype.getBoundingClientRect = () => ({ width: 0, height: 0 });

// A phone has no Buffer. If @exodus/bytes sees Node's while it loads, it assumes Node's TextDecoder
// too, and fails on Expo's.
const { Buffer: nodeBuffer } = globalThis;
globalThis.Buffer = undefined;
require("@exodus/bytes/encoding-lite.js");
globalThis.Buffer = nodeBuffer;
