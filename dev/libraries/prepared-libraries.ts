import { z } from "zod";

import type { Timestamp } from "@/core/dates/calendar-date";

import { generateLibrary } from "./generate-library";
import { createSampleLibrary } from "./sample-library";
import type { Library } from "./write-library";

export const libraryNameSchema = z.enum(["sample", "large"]);
export type LibraryName = z.infer<typeof libraryNameSchema>;

export function createPreparedLibrary(name: LibraryName, getCurrentTime: () => Timestamp): Library {
  return name === "sample" ? createSampleLibrary(getCurrentTime) : generateLibrary(name);
}
