import { spawn } from "node:child_process";
import { join } from "node:path";

/** Starts an Expo project's Metro, and ends it with this process. */
export function startMetro(project: "web" | "phone", args: string[], env: Record<string, string> = {}): void {
  const metro = spawn("expo", ["start", ...args], {
    cwd: join(import.meta.dirname, "../..", project),
    stdio: ["ignore", "inherit", "inherit"],
    // EXPO_OFFLINE=0 lets Metro name the developer's Expo account, which Expo Go asks for on an iPhone.
    env: { EXPO_OFFLINE: "1", ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1", ...env },
  });
  process.once("exit", () => metro.kill());
}
