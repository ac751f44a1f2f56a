// Usage: npm run dev [-- --port <number>] [--lan] [--production]
import { spawn } from "node:child_process";
import { parseArgs } from "node:util";

import { z } from "zod";

import { DEV_PAGE_PATH } from "./server/routes";

const { values: options } = parseArgs({
  options: {
    port: { type: "string", default: "8081" },
    lan: { type: "boolean" },
    production: { type: "boolean" },
  },
});

if (!z.coerce.number().int().min(1).max(65_535).safeParse(options.port).success) {
  console.error(`--port must be an integer from 1 to 65535, received "${options.port}"`);
  process.exit(1);
}

const expoArguments = [
  "start",
  "dev",
  "--dev-client",
  `--port=${options.port}`,
  options.lan ? "--lan" : "--localhost",
  ...(options.production ? ["--no-dev", "--minify"] : []),
];

const expoProcess = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
  stdio: "inherit",
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
});
expoProcess.on("exit", (exitCode) => process.exit(exitCode ?? 1));
process.on("SIGTERM", () => expoProcess.kill());

console.log(`
  Dev page   http://localhost:${options.port}${DEV_PAGE_PATH}
  App only   http://localhost:${options.port}/
`);
