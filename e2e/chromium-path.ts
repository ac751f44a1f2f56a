import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser"];

export function findChromiumPath(): string {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  const candidatePaths = PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const chromiumPath = CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) throw new Error("chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return chromiumPath;
}
