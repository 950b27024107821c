import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

/** Runs what `npm start` runs, with these settings and no others. `ready` gives its port, if it opens one. */
export function spawnServer(settings) {
  const child = spawn(process.execPath, ["apps/server/src/main.ts"], {
    env: settings,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const log = [];
  const exit = once(child, "exit");
  const ready = new Promise<number | undefined>((resolve, reject) => {
    child.once("exit", () => reject(new Error("The server did not start.")));
    createInterface(child.stdout).on("line", (line) => {
      if (line.includes('"requestId"')) log.push(JSON.parse(line));
      if (line.includes('"msg":"Ready."')) resolve(JSON.parse(line).address?.port);
      if (line.includes('"msg":"The server crashed."')) console.error(line);
    });
  });

  return {
    ready,
    log,
    hasCrashed: () => child.exitCode !== null,
    async kill() {
      child.kill("SIGKILL");
      await exit;
    },
  };
}
