// Usage: npm run check:bundles
// Exports the iOS and Android bundles, and fails if either contains a module from dev/.

import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

const PLATFORMS = ["ios", "android"];
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(): void {
  // The Hermes compiler has no build for Linux on Arm.
  const canCompileBytecode = !(process.platform === "linux" && process.arch === "arm64");
  const exportArguments = [
    "export",
    "--source-maps",
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(canCompileBytecode ? [] : ["--no-bytecode"]),
  ];
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...exportArguments], {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  });
}

function checkBundle(platform: string): void {
  const outputDirectory = path.join("dist/_expo/static/js", platform);
  const bundleName = readdirSync(outputDirectory).find((name) => !name.endsWith(".map"));
  assert(bundleName, `${outputDirectory} contains no bundle`);
  const bundlePath = path.join(outputDirectory, bundleName);
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")));

  assert(sources.includes("/src/entry.tsx"), `The ${platform} bundle lacks /src/entry.tsx`);
  const devSources = sources.filter((source) => source.startsWith("/dev/"));
  assert(devSources.length === 0, `The ${platform} bundle contains ${devSources.join(", ")}`);
  console.log(
    `${platform}: ${statSync(bundlePath).size} bytes, ${sources.length} modules, none from dev/`,
  );
}

exportBundles();
for (const platform of PLATFORMS) checkBundle(platform);
