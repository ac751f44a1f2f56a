import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import "@/entry";
import type { Services } from "@/lib/services";
import { Root } from "@/root";

jest.mock("@/root", () => ({ Root: jest.fn(() => null) }));
jest.mock("@/native-services", () => ({ nativeServices: {} }));
jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
  requireNativeModule: () => ({ status: async () => ({ state: "signedOut" }) }),
}));

const [RegisteredApp] = jest.mocked(registerRootComponent).mock.calls[0]!;

function launchWithToken(tmdbReadAccessToken: string): void {
  Constants.expoConfig!.extra = { tmdbReadAccessToken };
  render(<RegisteredApp />);
}

function getServices(): Services {
  return jest.mocked(Root).mock.calls[0]![0].services;
}

afterEach(() => jest.restoreAllMocks());

test("the catalog is TMDB, with the configured token", () => {
  launchWithToken("abc.def");
  expect(getServices().catalog).toMatchObject({
    baseUrl: "https://api.themoviedb.org/3",
    accessToken: "abc.def",
  });
});

test("on iOS, the cloud store calls the native module", async () => {
  launchWithToken("abc.def");
  expect(await getServices().cloudStore?.status()).toEqual({ state: "signedOut" });
});

test("on Android, there is no cloud store", () => {
  jest.replaceProperty(Platform, "OS", "android");
  launchWithToken("abc.def");
  expect(getServices().cloudStore).toBeNull();
});

test("an empty token shows an error that names the variable", () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation();
  launchWithToken("");
  expect(screen.getByText(/TMDB_READ_ACCESS_TOKEN was missing or empty/)).toBeOnTheScreen();
});
