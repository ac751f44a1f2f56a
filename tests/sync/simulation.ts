import { range } from "es-toolkit";

import type { CloudStore } from "@/sync/cloud-store";
import { runSync } from "@/sync/run-sync";
import { SyncError } from "@/sync/sync-error";

import { createFakeCloud, type FakeCloud } from "../../dev/cloud/fake-cloud";
import { StorageWriteError } from "../support/test-device";
import type { Interruption, Schedule, Step } from "./schedule";
import { SimulatedDevice } from "./simulated-device";

/** Swallows the faults that the simulation injects. Any other error is a defect. */
async function ignoreInjectedFaults(operation: () => void | Promise<void>): Promise<void> {
  try {
    await operation();
  } catch (error) {
    if (!(error instanceof SyncError || error instanceof StorageWriteError)) throw error;
  }
}

async function runWithCrash(
  device: SimulatedDevice,
  writesBeforeCrash: number | null,
  operation: () => void | Promise<void>,
): Promise<void> {
  if (writesBeforeCrash !== null) device.failWritesAfter(writesBeforeCrash);
  await ignoreInjectedFaults(operation);
  if (writesBeforeCrash !== null) device.restart();
}

/** Executes a schedule's steps on devices that run the real store and sync code. */
export class Simulation {
  readonly cloud: FakeCloud;
  readonly devices: SimulatedDevice[];

  constructor({ deviceCount, pageSize }: Schedule) {
    this.cloud = createFakeCloud({ pageSize });
    this.devices = range(deviceCount).map(() => new SimulatedDevice(this.cloud));
  }

  async runStep(step: Step): Promise<void> {
    if (step.type === "advanceTime") {
      for (const device of this.devices) device.now += step.durationMs;
      return;
    }

    const device = this.getDevice(step.deviceIndex);
    switch (step.type) {
      case "act":
        return runWithCrash(device, step.writesBeforeCrash, () =>
          device.performAction(step.action),
        );
      case "sync": {
        const cloud = step.interruption
          ? this.createInterruptedCloud(step.deviceIndex, step.interruption)
          : device.cloud;
        return runWithCrash(device, step.writesBeforeCrash, () => runSync(device.store, cloud));
      }
      case "setCondition":
        return device.cloud.setCondition(step.condition);
      case "switchAccount":
        return device.cloud.setAccountId(step.accountId);
      case "skewClock":
        device.now += step.offsetMs;
    }
  }

  private getDevice(deviceIndex: number): SimulatedDevice {
    return this.devices[deviceIndex % this.devices.length]!;
  }

  private createInterruptedCloud(deviceIndex: number, interruption: Interruption): CloudStore {
    const { cloud } = this.getDevice(deviceIndex);
    const requestCounts = { pull: 0, push: 0 };

    const interceptResponse = async <Result>(method: "pull" | "push", result: Result) => {
      const requestIndex = requestCounts[method];
      requestCounts[method] += 1;
      if (method === interruption.method && requestIndex === interruption.requestIndex) {
        await this.runEvent(deviceIndex, interruption.event);
      }
      return result;
    };

    return {
      status: () => cloud.status(),
      pull: async (changeToken) => interceptResponse("pull", await cloud.pull(changeToken)),
      push: async (records) => interceptResponse("push", await cloud.push(records)),
    };
  }

  private async runEvent(deviceIndex: number, event: Interruption["event"]): Promise<void> {
    const device = this.getDevice(deviceIndex);
    switch (event.type) {
      case "loseResponse":
        throw new SyncError("timeout");
      case "expireToken":
        throw new SyncError("changeTokenExpired");
      case "act":
        return device.performAction(event.action);
      case "switchAccount":
        return device.cloud.setAccountId(event.accountId);
      case "syncNextDevice":
        return ignoreInjectedFaults(() => this.getDevice(deviceIndex + 1).sync());
    }
  }
}
