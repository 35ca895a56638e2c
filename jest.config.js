process.env.TZ = "UTC";

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/__tests__/**/*.test.tsx"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setupJest.js"],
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
