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
