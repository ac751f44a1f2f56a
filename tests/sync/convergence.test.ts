import fc from "fast-check";

import { SECOND_MS } from "@/core/dates/durations";
import { syncRecordSchema } from "@/core/records/record";

import { readCloudRecords } from "../support/record-fixtures";
import { syncInOrder, TestDevice } from "../support/test-device";
import {
  expectDeletedTitlesToBeAbsent,
  expectDevicesToAgree,
  expectOneLiveItemPerTitle,
  expectOnlyOwnRecords,
  expectWritesLostOnlyToLaterOnes,
  type Outcome,
} from "./invariants";
import { ACCOUNT_IDS, type Schedule, scheduleArbitrary } from "./schedule";
import { Simulation } from "./simulation";

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 200);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = (60 + SCHEDULE_COUNT) * SECOND_MS;

async function settleAccount({ cloud, devices }: Simulation, accountId: string): Promise<Outcome> {
  const freshInstall = new TestDevice(cloud);
  for (const device of [...devices, freshInstall]) {
    device.cloud.setCondition("available");
    device.cloud.setAccountId(accountId);
  }
  // The first round uploads every queue, and the second distributes the result.
  await syncInOrder(...devices, ...devices, freshInstall);

  const cloudRecords = await readCloudRecords(freshInstall.cloud);
  return {
    devices,
    freshInstall,
    cloudRecords: cloudRecords.map(({ payload }) => syncRecordSchema.parse(JSON.parse(payload))),
    writes: devices.flatMap((device) => device.getWrites(accountId)),
  };
}

async function expectScheduleToConverge(schedule: Schedule): Promise<void> {
  const simulation = new Simulation(schedule);
  for (const step of schedule.steps) await simulation.runStep(step);

  for (const accountId of ACCOUNT_IDS) {
    const outcome = await settleAccount(simulation, accountId);
    expectDevicesToAgree(outcome);
    expectOneLiveItemPerTitle(outcome);
    expectWritesLostOnlyToLaterOnes(outcome);
    expectDeletedTitlesToBeAbsent(outcome);
    expectOnlyOwnRecords(outcome);
  }
}

test(
  "devices converge without losing an action, whatever the order of edits and faults",
  async () => {
    await fc.assert(fc.asyncProperty(scheduleArbitrary, expectScheduleToConverge), {
      numRuns: SCHEDULE_COUNT,
      seed: SEED,
    });
  },
  TIMEOUT_MS,
);
