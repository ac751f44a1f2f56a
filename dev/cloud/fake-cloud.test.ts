import { range } from "es-toolkit";

import type { CloudRecord, CloudStore } from "@/sync/cloud-store";

import { createFakeCloud } from "./fake-cloud";

function createRecords(count: number): CloudRecord[] {
  return range(count).map((index) => ({ id: `id-${index}`, payload: "first", changeTag: null }));
}

async function pullToken(cloud: CloudStore): Promise<string> {
  const page = await cloud.pull(null);
  if ("error" in page) throw new Error(`pull failed with code ${page.error.code}`);
  return page.changeToken;
}

test("a pull continues after the page that its token ended", async () => {
  const cloud = createFakeCloud({ pageSize: 2 });
  await cloud.pull(null);
  await cloud.push(createRecords(3));

  const secondPage = await cloud.pull(await pullToken(cloud));

  expect(secondPage).toMatchObject({ records: [{ id: "id-2" }], moreComing: false });
});

test("a push with a stale tag returns the server's version", async () => {
  const cloud = createFakeCloud();
  await cloud.pull(null);
  await cloud.push(createRecords(1));

  const result = await cloud.push([{ id: "id-0", payload: "second", changeTag: "stale" }]);

  expect(result).toMatchObject({ records: [{ payload: "first" }], errors: [] });
});

test("a push of 401 records exceeds the limit", async () => {
  const cloud = createFakeCloud();
  await cloud.pull(null);

  const result = await cloud.push(createRecords(401));

  expect(result).toEqual({ records: [], errors: [{ code: "limitExceeded" }] });
});

test("a token of an earlier server has expired", async () => {
  const earlierToken = await pullToken(createFakeCloud());
  const cloud = createFakeCloud();
  await cloud.pull(null);

  expect(await cloud.pull(earlierToken)).toEqual({ error: { code: "changeTokenExpired" } });
});
