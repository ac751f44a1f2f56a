import { spawn } from "node:child_process";

/** Runs the Expo CLI without network access, and resolves to its exit code. */
export function runExpo(expoArguments: string[]): Promise<number> {
  const expoProcess = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  });
  process.on("SIGTERM", () => {
    expoProcess.kill();
    process.exit();
  });
  return new Promise((resolve) => expoProcess.on("exit", (exitCode) => resolve(exitCode ?? 1)));
}
