import type { Page } from "@playwright/test";

import type { Conditions } from "../../dev/server/stand-in-app";

/** One screen in one state. */
export interface Scenario {
  name: string;
  path: string;
  conditions?: Partial<Conditions>;
  isOffline?: boolean;
  searchText?: string;
  prepare?: (page: Page) => Promise<void>;
}
