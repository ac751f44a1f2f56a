const preset = require("jest-expo/ios/jest-preset");

const untranspiledPackages = [
  "uniwind",
  "burnt",
  "@shopify/flash-list",
  "p-queue",
  "p-timeout",
  "uuid",
  "jotai-family",
];

module.exports = {
  preset: "jest-expo/ios",
  roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/tests"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["<rootDir>/tests/support/jest-setup.ts"],
  clearMocks: true,
  // The first rendered test of a file also transpiles and loads every route.
  testTimeout: 120_000,
  moduleNameMapper: {
    // The worklets Babel plugin detects gesture callbacks in the source, but not in the build.
    "^react-native-gesture-handler$": "react-native-gesture-handler/src",
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    "^react-native-gesture-handler/jest-utils$": "react-native-gesture-handler/src/jestUtils",
  },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${untranspiledPackages.join("|")}|`),
  ),
};
