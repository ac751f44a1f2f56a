import type { Page } from "@playwright/test";

import { pressButton } from "../app-actions";
import type { Scenario } from "./scenario";

const DIARY_HEADER = "Date,Name,Year,Letterboxd URI,Rating,Rewatch,Tags,Watched Date";
const DIARY_ROWS = [
  "Arrival,2016",
  "Dune,",
  "Her,2013",
  "Past Lives,2023",
  "Nomadland,2020",
  "Alien,1979",
  "Our Holiday in Wales,1998",
].map((nameAndYear) => `2024-03-05,${nameAndYear},,4.5,,,2024-03-04`);

async function chooseFile(page: Page, lines = [DIARY_HEADER, ...DIARY_ROWS]): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Choose files"),
  ]);
  await fileChooser.setFiles({
    name: "diary.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(lines.join("\n")),
  });
}

async function pressInPreview(page: Page, buttonName: RegExp): Promise<void> {
  await chooseFile(page);
  await page.getByText("Ready to import").waitFor();
  await pressButton(page, buttonName);
}

const IMPORT_STATES: Omit<Scenario, "path">[] = [
  { name: "import-guide", prepare: (page) => pressButton(page, /^Letterboxd/) },
  { name: "import-offline", isOffline: true },
  {
    name: "import-matching",
    async prepare(page) {
      // This look-up never gets a response.
      await page.route(/query=Nomadland/, () => {});
      await chooseFile(page);
    },
  },
  { name: "import-preview", prepare: chooseFile },
  { name: "import-match", prepare: (page) => pressInPreview(page, /^Dune/) },
  { name: "import-summary", prepare: (page) => pressInPreview(page, /^Import 5 titles/) },
  { name: "import-error", conditions: { catalogFault: "unauthorized" }, prepare: chooseFile },
  { name: "import-rejected", prepare: (page) => chooseFile(page, ["Groceries", "Milk"]) },
  {
    name: "import-date-order",
    prepare: (page) => chooseFile(page, [DIARY_HEADER, "01/02/2024,Her,2013,,4,,,01/02/2024"]),
  },
];

export const IMPORT_SCENARIOS = IMPORT_STATES.map((state) => ({ ...state, path: "/import" }));
