import type { Hono } from "hono";

import { createDevServer } from "./dev-server";

async function patchConditions(
  server: Hono,
  namespace: string,
  conditions: object,
): Promise<Response> {
  return server.request(`/stand-ins/${namespace}/conditions`, {
    method: "PATCH",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(conditions),
  });
}

async function getCatalogStatus(server: Hono, namespace: string): Promise<number> {
  const response = await server.request(`/stand-ins/${namespace}/3/movie/329865`);
  return response.status;
}

test("a catalog fault applies to its own namespace only", async () => {
  const server = createDevServer();

  await patchConditions(server, "first", { catalogFault: "server-error" });

  expect(await getCatalogStatus(server, "first")).toBe(500);
  expect(await getCatalogStatus(server, "second")).toBe(200);
});

test("deleting a namespace clears its fault", async () => {
  const server = createDevServer();
  await patchConditions(server, "first", { catalogFault: "server-error" });

  await server.request("/stand-ins/first", { method: "DELETE" });

  expect(await getCatalogStatus(server, "first")).toBe(200);
});

test("changing one condition keeps the others", async () => {
  const server = createDevServer();
  await patchConditions(server, "first", { isOtherAccount: true, clockOffsetDays: 7 });

  const response = await patchConditions(server, "first", { cloudCondition: "quotaFull" });

  expect(await response.json()).toEqual({
    catalogFault: "none",
    cloudCondition: "quotaFull",
    isOtherAccount: true,
    clockOffsetDays: 7,
  });
});

test("an unknown condition value is rejected", async () => {
  const response = await patchConditions(createDevServer(), "first", { catalogFault: "unknown" });

  expect(response.status).toBe(400);
});
