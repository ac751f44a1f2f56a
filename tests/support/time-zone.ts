import { runInThisContext } from "node:vm";

/** Jest gives each test file a copy of `process.env`. Only the original changes the time zone. */
const processEnv: NodeJS.ProcessEnv = runInThisContext("process.env");
const { timeZone: systemTimeZone } = new Intl.DateTimeFormat().resolvedOptions();

export function setTimeZone(timeZone: string): void {
  processEnv.TZ = timeZone;
}

export function restoreTimeZone(): void {
  setTimeZone(systemTimeZone);
}
