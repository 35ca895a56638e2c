process.env.TZ = "UTC";

/** Packages that ship ES modules, Flow or JSX, which Jest must transform. */
const UNCOMPILED_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@exodus/bytes",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/__tests__/**/*.test.tsx"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setupJest.js"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED_PACKAGE_PREFIXES.join("|")}))`,
      "/node_modules/@react-native/babel-preset/",
      "/node_modules/react-native-reanimated/plugin/",
    ],
    fakeTimers: { enableGlobally: true },
    moduleNameMapper: {
      // The source that Metro resolves. The prebuilt copy has no worklets.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
      "^@/(.*)$": "<rootDir>/client/$1",
      "^@shared/(.*)$": "<rootDir>/shared/$1",
      "^@watch/(.*)$": "<rootDir>/watch/reference/$1",
      "^@modules/(.*)$": "<rootDir>/modules/$1",
      "^@test/(.*)$": "<rootDir>/test/$1",
    },
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 120_000 };
