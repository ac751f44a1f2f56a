// Usage: npm run check:native
// Checks the iOS project as far as is possible without Xcode. It parses Swift but does not compile it.

import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import swiftLanguage from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import plist from "@expo/plist";
import { z } from "zod";

const SWIFT_DIRECTORY = "modules/cloud-store/ios";
const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "modules"];
const BUNDLE_IDENTIFIER = "com.example.cuemark";

const autolinkingSchema = z.object({
  modules: z.array(
    z.object({
      packageName: z.string(),
      pods: z.array(z.object({ podName: z.string() })),
      modules: z.array(z.object({ class: z.string() })),
    }),
  ),
});

const privacyManifestSchema = z.object({
  NSPrivacyAccessedAPITypes: z.array(z.object({ NSPrivacyAccessedAPIType: z.string() })),
});

function runPackageBinary(args: string[], workingDirectory = "."): string {
  return execFileSync("npx", ["--no", "--", ...args], {
    cwd: workingDirectory,
    encoding: "utf8",
    env: {
      ...process.env,
      CUEMARK_BUNDLE_IDENTIFIER: BUNDLE_IDENTIFIER,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
  });
}

function readPlist(filePath: string): unknown {
  // The clone has the ordinary prototype that `assert.deepEqual` requires.
  return structuredClone<unknown>(plist.parse(readFileSync(filePath, "utf8")));
}

/** The parser represents a missing token as a node without text. */
function findSyntaxErrorLines(node: SgNode): number[] {
  if (node.kind() === "ERROR" || node.text() === "") return [node.range().start.line + 1];
  return node.children().flatMap(findSyntaxErrorLines);
}

function checkSwiftSyntax(): void {
  registerDynamicLanguage({ swift: swiftLanguage });
  const fileNames = readdirSync(SWIFT_DIRECTORY).filter((name) => name.endsWith(".swift"));
  for (const fileName of fileNames) {
    const filePath = path.join(SWIFT_DIRECTORY, fileName);
    const [errorLine] = findSyntaxErrorLines(parse("swift", readFileSync(filePath, "utf8")).root());
    assert.equal(errorLine, undefined, `Syntax error at ${filePath}:${errorLine}`);
  }
}

function checkAutolinking(): void {
  const output = runPackageBinary(["expo-modules-autolinking", "resolve", "-p", "apple", "--json"]);
  const { modules } = autolinkingSchema.parse(JSON.parse(output));
  assert.deepEqual(
    modules.find(({ packageName }) => packageName === "cloud-store"),
    {
      packageName: "cloud-store",
      pods: [{ podName: "CloudStore" }],
      modules: [{ class: "CloudStoreModule" }],
    },
  );
}

function checkEntitlements(targetDirectory: string): void {
  assert.deepEqual(readPlist(path.join(targetDirectory, "Cuemark.entitlements")), {
    "com.apple.developer.icloud-container-identifiers": [`iCloud.${BUNDLE_IDENTIFIER}`],
    "com.apple.developer.icloud-services": ["CloudKit"],
  });
}

function readApiCategories(manifestPath: string): string[] {
  const manifest = privacyManifestSchema.parse(readPlist(manifestPath));
  return manifest.NSPrivacyAccessedAPITypes.map((entry) => entry.NSPrivacyAccessedAPIType);
}

/** Packages are linked statically, so the app's manifest must cover the APIs in theirs. */
function checkPrivacyManifest(targetDirectory: string): void {
  const appCategories = readApiCategories(path.join(targetDirectory, "PrivacyInfo.xcprivacy"));
  const output = execFileSync("find", ["node_modules/", "-name", "PrivacyInfo.xcprivacy"]);
  for (const manifestPath of output.toString().trim().split("\n")) {
    for (const category of readApiCategories(manifestPath)) {
      assert.ok(
        appCategories.includes(category),
        `API_REASONS in app.config.ts lacks ${category}, which ${manifestPath} declares`,
      );
    }
  }
}

/** Runs prebuild in a copy of the project, because it rewrites package.json and ios/. */
function checkGeneratedProject(): void {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), "cuemark-prebuild-"));
  try {
    for (const input of PREBUILD_INPUTS) {
      cpSync(input, path.join(projectDirectory, input), { recursive: true });
    }
    symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
    runPackageBinary(["expo", "prebuild", "--platform", "ios", "--no-install"], projectDirectory);

    const targetDirectory = path.join(projectDirectory, "ios", "Cuemark");
    checkEntitlements(targetDirectory);
    checkPrivacyManifest(targetDirectory);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

checkSwiftSyntax();
checkAutolinking();
checkGeneratedProject();
console.log(
  "Swift syntax, autolinking, entitlements and the privacy manifest passed their checks.",
);
