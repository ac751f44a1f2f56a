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
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${untranspiledPackages.join("|")}|`),
  ),
};
