import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createInterface } from "node:readline";

// What docs/operating/deploying.md advises for a container of 512 MB.
const HEAP_SIZES = ["--max-old-space-size=256", "--max-semi-space-size=4", "--heap-growing-percent=25"];
const ALLOCATOR = { MALLOC_MMAP_THRESHOLD_: "131072" };

async function urlOnceReady({ stdout }) {
  for await (const line of createInterface(stdout)) {
    const { msg, address } = JSON.parse(line);
    if (msg === "Ready.") return `http://127.0.0.1:${address.port}`;
  }
  throw new Error("The server did not start.");
}

/** Empty for a process that has just ended. */
function readAbout(pid, file: string) {
  try {
    return readFileSync(`/proc/${pid}/${file}`, "utf8");
  } catch {
    return "";
  }
}

const megabytes = (pid, name: string) => (readAbout(pid, "status").match(`${name}:\\s+(\\d+)`)?.[1] ?? 0) / 1024;

/** The receipt reader is a child. It shares Node's own code with the server, so only its private memory counts. */
function usedMb(pid: number) {
  const children = readAbout(pid, `task/${pid}/children`).match(/\d+/g) ?? [];
  const together = children.reduce((sum, child) => sum + megabytes(child, "RssAnon"), megabytes(pid, "VmRSS"));
  return Math.round(Math.max(together, megabytes(pid, "VmHWM")));
}

/** Starts the production server. Stopping it gives the most memory that it has held. */
export async function startWatchedServer(settings) {
  const child = spawn(process.execPath, [...HEAP_SIZES, "apps/server/src/main.ts"], {
    stdio: ["ignore", "pipe", "inherit"],
    env: { ...ALLOCATOR, ...settings },
  });
  const exit = once(child, "exit");
  let peakMb = 0;
  const watch = setInterval(() => (peakMb = Math.max(peakMb, usedMb(child.pid))), 10);
  child.once("exit", () => clearInterval(watch));

  const url = await urlOnceReady(child);
  child.stdout.resume();
  return {
    url,
    async stop() {
      child.kill();
      await exit;
      return peakMb;
    },
  };
}
