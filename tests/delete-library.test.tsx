import { fireEvent, screen } from "expo-router/testing-library";

import { SECOND_MS } from "@/core/dates/durations";

import { getAlert } from "./support/alerts";
import { advanceTime } from "./support/clock";
import { pressButton, selectTab } from "./support/interactions";
import { renderApp, type RenderAppOptions, type RenderedApp } from "./support/render-app";
import { TestDevice } from "./support/test-device";

async function openDeleteScreen(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const library = [{ name: "Arrival" }, { name: "Dark", markCount: 3 }];
  const app = await renderApp({ path: "/settings", library, ...options });
  await pressButton("Delete all library data");
  return app;
}

function typeConfirmation(text: string): void {
  fireEvent.changeText(screen.getByLabelText("Type DELETE to confirm"), text);
}

async function confirmDeletion(): Promise<void> {
  typeConfirmation("DELETE");
  await pressButton("Delete everything");
}

describe("the warning", () => {
  test("says that the deletion reaches iCloud and every device", async () => {
    await openDeleteScreen();
    expect(screen.getByText(/from iCloud and from every device/)).toBeOnTheScreen();
  });

  test("still names iCloud after sign-out, because the deletion syncs at the next sign-in", async () => {
    const app = await openDeleteScreen();
    app.cloud.setCondition("signedOut");
    await advanceTime(30 * SECOND_MS);
    expect(screen.getByText(/from iCloud and from every device/)).toBeOnTheScreen();
  });

  test("names only this device if it has never signed in", async () => {
    await openDeleteScreen({ prepare: ({ cloud }) => cloud.setCondition("signedOut") });
    expect(screen.getByText("Your library will be deleted from this device.")).toBeOnTheScreen();
  });

  test("names iCloud once the device signs in while the screen is open", async () => {
    const app = await openDeleteScreen({ prepare: ({ cloud }) => cloud.setCondition("signedOut") });
    app.cloud.setCondition("slow");
    // The poll at 30 seconds finds the account, and its run is still in progress a second later.
    await advanceTime(31 * SECOND_MS);
    expect(screen.getByText(/from iCloud and from every device/)).toBeOnTheScreen();
  });

  test("names only this device on a platform without iCloud", async () => {
    await openDeleteScreen({ services: { cloudStore: null } });
    expect(screen.getByText("Your library will be deleted from this device.")).toBeOnTheScreen();
  });
});

describe("the confirmation", () => {
  test.each(["", "DELET", "DELETE ALL"])("rejects %p", async (text) => {
    await openDeleteScreen();
    typeConfirmation(text);
    expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
  });

  test("ignores case and surrounding whitespace", async () => {
    await openDeleteScreen();
    typeConfirmation("Delete ");
    expect(screen.getByRole("button", { name: "Delete everything" })).toBeEnabled();
  });
});

describe("deleting", () => {
  test("empties the Library", async () => {
    await openDeleteScreen();
    await confirmDeletion();
    await selectTab("Library");
    expect(screen.getByText("Nothing here yet")).toBeOnTheScreen();
  });

  test("empties another device's library", async () => {
    const app = await openDeleteScreen();
    const otherDevice = new TestDevice(app.cloud);
    await otherDevice.sync();
    expect(otherDevice.getTitles()).toEqual(["Arrival", "Dark"]);

    await confirmDeletion();
    await advanceTime(2 * SECOND_MS);
    await otherDevice.sync();
    expect(otherDevice.getTitles()).toEqual([]);
  });

  test("returns to Settings, which keeps its values", async () => {
    await openDeleteScreen({ settings: { region: "DE" } });
    await confirmDeletion();
    expect(screen.getByText("Germany")).toBeOnTheScreen();
  });

  test("reports a storage failure and stays on the screen", async () => {
    const app = await openDeleteScreen();
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    jest.spyOn(app.services.openStorage("library"), "set").mockImplementation(() => {
      throw new Error("No space left on device");
    });
    await confirmDeletion();
    expect(getAlert()?.title).toBe("Couldn’t save this change");
    expect(screen).toHavePathname("/delete-library");
  });
});

test("the screen offers an export first", async () => {
  const files = { pickFiles: jest.fn(), shareJsonFile: jest.fn() };
  await openDeleteScreen({ services: { files } });
  await pressButton("Export a copy first");
  expect(files.shareJsonFile).toHaveBeenCalledWith(
    expect.any(String),
    expect.stringContaining("Arrival"),
  );
});
