// Usage: npm run dev [-- --port <number>] [--lan] [--production]
import { once } from "node:events";
import { createServer } from "node:net";
import { parseArgs } from "node:util";

import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { z } from "zod";

import { createDevServer } from "./server/dev-server";
import { runExpo } from "./server/expo-cli";
import { DEV_PAGE_PATH } from "./server/routes";

const LOOPBACK_ADDRESS = "127.0.0.1";
/** Relative to dev/. */
const EXPORT_DIRECTORY = ".expo/production";

function parsePort(text: string): number {
  const { data: port } = z.coerce.number().int().min(1).max(65_535).safeParse(text);
  if (!port) throw new RangeError(`--port must be an integer from 1 to 65535, received "${text}"`);
  return port;
}

/** Expo would switch to another port, and the printed addresses would then be wrong. */
async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, "listening").catch(() => {
    throw new Error(
      `Port ${port} is not available. Choose another: npm run dev -- --port <number>`,
    );
  });
  await once(server.close(), "close");
}

function printAddresses(port: number): void {
  console.log(`Dev page   http://localhost:${port}${DEV_PAGE_PATH}`);
  console.log(`App only   http://localhost:${port}/\n`);
}

/** Serves an export, because `expo start --no-dev` omits the stylesheets. */
async function serveProductionBuild(port: number, isLan: boolean): Promise<void> {
  const exitCode = await runExpo([
    "export",
    "--platform",
    "web",
    "--output-dir",
    EXPORT_DIRECTORY,
    "dev",
  ]);
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
  const root = `dev/${EXPORT_DIRECTORY}`;
  const app = createDevServer().use(
    serveStatic({ root }),
    serveStatic({ root, path: "index.html" }),
  );
  serve({ fetch: app.fetch, port, hostname: isLan ? undefined : LOOPBACK_ADDRESS });
  printAddresses(port);
}

async function startMetro(port: number, isLan: boolean): Promise<void> {
  printAddresses(port);
  const hostFlag = isLan ? "--lan" : "--localhost";
  process.exitCode = await runExpo(["start", "dev", "--dev-client", `--port=${port}`, hostFlag]);
}

async function startDevServer(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      port: { type: "string", default: "8081" },
      lan: { type: "boolean", default: false },
      production: { type: "boolean", default: false },
    },
  });
  const port = parsePort(options.port);
  await assertPortIsFree(port);
  if (options.production) await serveProductionBuild(port, options.lan);
  else await startMetro(port, options.lan);
}

startDevServer().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
