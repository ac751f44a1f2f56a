import { onlineManager } from "@tanstack/react-query";

import { createJsonCatalog, createStubCatalog } from "#tests/support/stub-catalog";

import type { CatalogClient } from "./catalog-client";
import { getCatalogErrorKind } from "./catalog-error";
import { fetchRecommendations } from "./recommendations";
import type { RequestOptions } from "./request-scheduler";

const EMPTY_LIST = { results: [] };

function sendRequest(client: CatalogClient, options?: RequestOptions): Promise<unknown> {
  return fetchRecommendations(client, { mediaType: "movie", tmdbId: 1 }, options);
}

/** Resolves to the error's kind if the request fails, so that no rejection goes unhandled. */
function startRequest(client: CatalogClient, options?: RequestOptions): Promise<unknown> {
  return sendRequest(client, options).catch(getCatalogErrorKind);
}

function createPendingResponse(): Promise<Response> {
  return new Promise(() => {});
}

function createRateLimitResponse(headers?: Record<string, string>): Response {
  return new Response("", { status: 429, headers });
}

function createCatalogRateLimitedOnce(retryAfter: string) {
  return createStubCatalog(
    jest
      .fn(() => Response.json(EMPTY_LIST))
      .mockReturnValueOnce(createRateLimitResponse({ "Retry-After": retryAfter })),
  );
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick"] });
});

afterEach(() => {
  jest.useRealTimers();
  onlineManager.setOnline(true);
});

test("sends the access token as a bearer token", async () => {
  const { client, requests } = createJsonCatalog(EMPTY_LIST);
  await sendRequest(client);
  expect(requests[0]?.headers.get("Authorization")).toBe("Bearer test-token");
});

describe("errors", () => {
  test.each([
    [401, "unauthorized"],
    [404, "notFound"],
    [500, "server"],
  ])("HTTP %d has kind %s", async (status, kind) => {
    const { client } = createStubCatalog(() => new Response("", { status }));
    await expect(sendRequest(client)).rejects.toMatchObject({ kind });
  });

  test.each([
    ["is not JSON", "<html>"],
    ["has another shape", '{"results":7}'],
    ["is empty", ""],
  ])("a body that %s has kind invalidResponse", async (_description, body) => {
    const { client } = createStubCatalog(() => new Response(body));
    await expect(sendRequest(client)).rejects.toMatchObject({ kind: "invalidResponse" });
  });

  test("a failed connection has kind network", async () => {
    const { client } = createStubCatalog(() => Promise.reject(new TypeError("Connection reset")));
    await expect(sendRequest(client)).rejects.toMatchObject({ kind: "network" });
  });

  test("an offline device fails without sending", async () => {
    const { client, requests } = createJsonCatalog(EMPTY_LIST);
    onlineManager.setOnline(false);
    await expect(sendRequest(client)).rejects.toMatchObject({ kind: "offline" });
    expect(requests).toHaveLength(0);
  });

  test("a request without a response is aborted after 10 seconds", async () => {
    const { client, requests } = createStubCatalog(createPendingResponse);
    const outcome = startRequest(client);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await outcome).toBe("timeout");
    expect(requests[0]?.signal.aborted).toBe(true);
  });
});

describe("cancellation", () => {
  test("aborting the signal aborts a request in flight", async () => {
    const { client, requests } = createStubCatalog(createPendingResponse);
    const controller = new AbortController();
    void startRequest(client, { signal: controller.signal });
    await jest.advanceTimersByTimeAsync(0);
    controller.abort();
    expect(requests[0]?.signal.aborted).toBe(true);
  });

  test("a request that was aborted while queued is not sent", async () => {
    const { client, requests } = createJsonCatalog(EMPTY_LIST);
    const controller = new AbortController();
    const outcome = startRequest(client, { signal: controller.signal });
    controller.abort();
    await outcome;
    expect(requests).toHaveLength(0);
  });
});

describe("HTTP 429", () => {
  test("the request is resent after Retry-After", async () => {
    const { client } = createCatalogRateLimitedOnce("5");
    const outcome = startRequest(client);
    await jest.advanceTimersByTimeAsync(5000);
    expect(await outcome).toEqual([]);
  });

  test("Retry-After also delays other requests", async () => {
    const { client, requests } = createCatalogRateLimitedOnce("5");
    void startRequest(client, { priority: "background" });
    await jest.advanceTimersByTimeAsync(1000);
    void startRequest(client);

    await jest.advanceTimersByTimeAsync(3999);
    expect(requests).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(requests).toHaveLength(3);
  });

  test("without Retry-After, the delay is 1 second and then 2", async () => {
    const { client, requests } = createStubCatalog(() => createRateLimitResponse());
    void startRequest(client);

    await jest.advanceTimersByTimeAsync(2999);
    expect(requests).toHaveLength(2);
    await jest.advanceTimersByTimeAsync(1);
    expect(requests).toHaveLength(3);
  });

  test("the third rejection fails the request", async () => {
    const { client } = createStubCatalog(() => createRateLimitResponse({ "Retry-After": "1" }));
    const outcome = startRequest(client);
    await jest.advanceTimersByTimeAsync(2000);
    expect(await outcome).toBe("rateLimited");
  });

  test("a Retry-After of an hour fails requests immediately and sends no more", async () => {
    const { client, requests } = createCatalogRateLimitedOnce("3600");
    expect(await startRequest(client)).toBe("rateLimited");
    expect(await startRequest(client)).toBe("rateLimited");
    expect(requests).toHaveLength(1);
  });
});

describe("priority", () => {
  async function startBackgroundRequests(client: CatalogClient, count: number): Promise<void> {
    for (let index = 0; index < count; index++) {
      void startRequest(client, { priority: "background" });
    }
    await jest.advanceTimersByTimeAsync(0);
  }

  test("at most 4 background requests are in flight", async () => {
    const { client, requests } = createStubCatalog(createPendingResponse);
    await startBackgroundRequests(client, 50);
    expect(requests).toHaveLength(4);
  });

  test("at most 25 background requests start in one second", async () => {
    const { client, requests } = createJsonCatalog(EMPTY_LIST);
    await startBackgroundRequests(client, 50);
    await jest.advanceTimersByTimeAsync(999);
    expect(requests).toHaveLength(25);
  });

  test("a foreground request is sent while background requests are queued", async () => {
    const { client, requests } = createStubCatalog(createPendingResponse);
    await startBackgroundRequests(client, 50);
    void startRequest(client);
    await jest.advanceTimersByTimeAsync(0);
    expect(requests).toHaveLength(5);
  });
});
