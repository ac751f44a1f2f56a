import type { ExpoConfig } from "expo/config";

const BUNDLE_IDENTIFIER = process.env.CUEMARK_BUNDLE_IDENTIFIER || "app.cuemark";
const BACKGROUND_COLOR = "#000000";

const FONT_FAMILIES = [
  {
    fontFamily: "DM Sans",
    fontDefinitions: [
      { weight: 400, path: resolveFontPath("dm-sans/400Regular/DMSans_400Regular.ttf") },
      { weight: 500, path: resolveFontPath("dm-sans/500Medium/DMSans_500Medium.ttf") },
      { weight: 700, path: resolveFontPath("dm-sans/700Bold/DMSans_700Bold.ttf") },
    ],
  },
  {
    fontFamily: "DM Serif Display",
    fontDefinitions: [
      {
        weight: 400,
        path: resolveFontPath("dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf"),
      },
    ],
  },
];

/** The reason codes for the APIs that Apple restricts and that linked packages call. */
const API_REASONS = {
  // The app's own files (React Native, MMKV, the image cache) and the files picked for Import.
  NSPrivacyAccessedAPICategoryFileTimestamp: ["C617.1", "3B52.1"],
  // The app's own preferences (React Native and Expo's modules).
  NSPrivacyAccessedAPICategoryUserDefaults: ["CA92.1"],
  // Elapsed time, for React Native's timers.
  NSPrivacyAccessedAPICategorySystemBootTime: ["35F9.1"],
  // Free space for writing files (expo-file-system).
  NSPrivacyAccessedAPICategoryDiskSpace: ["E174.1"],
};

function resolveFontPath(packagePath: string): string {
  return `./node_modules/@expo-google-fonts/${packagePath}`;
}

const fontPaths = FONT_FAMILIES.flatMap((family) => family.fontDefinitions.map(({ path }) => path));

const config: ExpoConfig = {
  name: "Cuemark",
  slug: "cuemark",
  scheme: "cuemark",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/icon-light.png",
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    icon: {
      light: "./assets/icon-light.png",
      dark: "./assets/icon-dark.png",
      tinted: "./assets/icon-tinted.png",
    },
    // Without an environment entitlement, signing decides: Development, or Production once distributed.
    entitlements: {
      "com.apple.developer.icloud-container-identifiers": [`iCloud.${BUNDLE_IDENTIFIER}`],
      "com.apple.developer.icloud-services": ["CloudKit"],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: "./assets/android-icon-foreground.png",
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    "expo-router",
    "expo-localization",
    "expo-web-browser",
    ["expo-font", { ios: { fonts: fontPaths }, android: { fonts: FONT_FAMILIES } }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { tmdbReadAccessToken: process.env.TMDB_READ_ACCESS_TOKEN },
};

export default config;
