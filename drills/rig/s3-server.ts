import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir } from "node:fs/promises";
import { basename, dirname } from "node:path";
import { createInterface } from "node:readline";
import which from "which";
import { startProxy } from "./loopback-proxy.ts";

const [KEY_ID, KEY] = ["drill", "a-key-for-the-drills"];

/** A real S3 server, whose bucket is this folder. Requests reach it through `line`, which a drill can break. */
export async function startS3Server(folder: string) {
  const program = process.env.RCLONE_PATH ?? which.sync("rclone", { nothrow: true });
  if (!program) throw new Error("Rclone was not found: install version 1.65 or later, or set RCLONE_PATH.");

  await mkdir(folder, { recursive: true });
  const options = ["--addr", "127.0.0.1:0", "--auth-key", `${KEY_ID},${KEY}`, "--config", ""];
  const rclone = spawn(program, ["serve", "s3", dirname(folder), ...options], { stdio: ["ignore", "ignore", "pipe"] });
  const exit = once(rclone, "exit");
  const port = await new Promise((resolve, reject) => {
    exit.then(() => reject(new Error("Rclone did not start. It needs version 1.65 or later.")), reject);
    createInterface(rclone.stderr).on("line", (text) => {
      const address = text.match(/http:\/\/127\.0\.0\.1:(\d+)/);
      if (address) resolve(Number(address[1]));
    });
  });
  const line = await startProxy(() => ({ host: "127.0.0.1", port }));

  return {
    line,
    settings: {
      S3_BUCKET_URL: `http://127.0.0.1:${line.port}/${basename(folder)}`,
      S3_ACCESS_KEY_ID: KEY_ID,
      S3_SECRET_ACCESS_KEY: KEY,
    },
    async close() {
      rclone.kill("SIGKILL");
      await Promise.all([exit, line.close()]);
    },
  };
}
