import { expect, type FullConfig, request } from "@playwright/test";

const BUILD_TIMEOUT_MS = 600_000;

/** Requests the bundle once, so that Metro's first build does not count towards a test's timeout. */
export default async function buildBundle({ projects }: FullConfig): Promise<void> {
  const client = await request.newContext({
    baseURL: projects[0]?.use.baseURL,
    timeout: BUILD_TIMEOUT_MS,
  });
  const html = await (await client.get("/")).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error("The page at / has no script element");
  await expect(await client.get(bundlePath)).toBeOK();
  await client.dispose();
}
