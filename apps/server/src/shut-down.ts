import type { FastifyBaseLogger } from "fastify";

const DEADLINE_MS = 25_000;

/** Closes the server, and ends the process if that takes too long. */
export async function shutDown(close: () => Promise<void>, log: FastifyBaseLogger): Promise<void> {
  setTimeout(() => {
    log.warn("Stopped with work under way. Unfinished jobs will run again.");
    process.exit(1);
  }, DEADLINE_MS).unref();
  await close();
  log.info("Stopped.");
}
