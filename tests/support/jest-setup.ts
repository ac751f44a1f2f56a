// Replaces the native modules that have no implementation under Jest.

import "react-native-gesture-handler/jestSetup";

jest.mock("expo-router/build/link/preview/native", () => ({
  ...jest.requireActual("expo-router/build/link/preview/native"),
  NativeLinkPreview: ({ children }: { children: unknown }) => children,
}));

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));

jest.mock("burnt", () => ({ toast: jest.fn() }));

jest.mock("expo-web-browser", () => ({
  ...jest.requireActual("expo-web-browser"),
  openBrowserAsync: jest.fn(async () => ({ type: "dismiss" })),
}));

jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  getLocales: () => [{ languageTag: "en-US", regionCode: "US" }],
}));

// Metro compiles the stylesheet; here the variables are read from its text.
jest.mock("uniwind", () => {
  const stylesheet = require("node:fs").readFileSync("src/global.css", "utf8");
  return {
    ...jest.requireActual("uniwind"),
    Uniwind: {
      getCSSVariable: (name: string) => new RegExp(`${name}: (.+);`).exec(stylesheet)?.[1],
    },
  };
});

jest.mock("react-native-screens", () => {
  const screens = jest.requireActual("react-native-screens");
  return { ...screens, Tabs: { ...screens.Tabs, Screen: require("./tab-screen").TabScreen } };
});

// Jest has no layout, so a list gets an iPhone's viewport and rows of a fixed size.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 393, height: 852 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 393, height: 852 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 60 }),
}));
