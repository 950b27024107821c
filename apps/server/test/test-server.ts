import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runOnce } from "graphile-worker";
import { pino } from "pino";
import { createThrowawayDatabase } from "../dev/local-database.ts";
import { memoryMailer, type MemoryMailer } from "../dev/memory-mailer.ts";
import { standIns } from "../dev/stand-ins.ts";
import { createServer, type Server } from "../src/create-server.ts";
import { connect } from "../src/database/check-connection.ts";
import { openDatabase } from "../src/database/database.ts";
import { diskFileStore } from "../src/files/file-store.ts";

/** A test's data need not survive a power cut. */
async function skipWaitingForDisk(url: string) {
  const client = await connect(url);
  await client.query(`alter database ${client.database} set synchronous_commit = off`).finally(() => client.end());
}

/**
 * The real server on a throwaway database and a free port. `extend` may add routes before it listens.
 * The database starts from the SQL in `dump`, or empty.
 */
export async function startTestServer(
  extend?: (server: Server & { mailer: MemoryMailer }) => Promise<void>,
  dump?: string,
) {
  const throwaway = await createThrowawayDatabase(dump);
  await skipWaitingForDisk(throwaway.url);
  const folder = await mkdtemp(join(tmpdir(), "hr-files-"));
  const mailer = memoryMailer();
  let time: Date | null = null;

  const server = await createServer({
    ...standIns(),
    database: await openDatabase(throwaway.url, 5),
    clock: () => time ?? new Date(),
    mailer,
    files: diskFileStore(folder),
    log: pino({ level: "error" }),
    publicUrl: "http://hr.example",
  });

  const testServer = {
    ...server,
    url: "",
    filesFolder: folder,
    mailer,
    /** Stops the server's clock at an instant. */
    setTime(instant: string) {
      time = new Date(instant);
    },
    /** Runs the jobs that are due, and the jobs that those enqueue. */
    runJobs: () => runOnce({ ...server.worker, concurrency: 1 }),
    async close() {
      await server.close();
      await Promise.all([throwaway.drop(), rm(folder, { recursive: true })]);
    },
  };
  await extend?.(testServer);
  testServer.url = await server.app.listen({ host: "127.0.0.1", port: 0 });
  return testServer;
}
