// Usage: npm run icons [-- <Material Symbols name>...]
// Adds the named icons to icon-paths.json and regenerates the ones that it already lists.
// The package ships Android drawables only; their path data is also valid SVG.
// It also copies TMDB's logo out of simple-icons, because importing that bundles every logo.
import { readFileSync, writeFileSync } from "node:fs";

import { siThemoviedatabase } from "simple-icons";

import iconPaths from "@/components/ui/icon-paths.json";

function readIconPath(iconName: string): string {
  const xml = readFileSync(require.resolve(`@expo/material-symbols/${iconName}.xml`), "utf8");
  const pathData = /android:pathData="([^"]+)"/.exec(xml)?.[1];
  if (!pathData) throw new Error(`${iconName}.xml has no android:pathData attribute`);
  return pathData;
}

function writeJsonFile(filePath: string, value: unknown): void {
  writeFileSync(filePath, `${JSON.stringify(value, null, 2)}\n`);
}

const iconNames = [...Object.keys(iconPaths), ...process.argv.slice(2)].sort();
const entries = iconNames.map((iconName) => [iconName, readIconPath(iconName)]);
writeJsonFile("src/components/ui/icon-paths.json", Object.fromEntries(entries));
writeJsonFile("src/components/settings/tmdb-logo.json", {
  color: `#${siThemoviedatabase.hex}`,
  path: siThemoviedatabase.path,
});
