import type { FastifyInstance } from "fastify";
import { StartupError } from "../startup-error.ts";

/** What to say for each error code when the port that a setting names cannot be opened. */
export function portFailures(port: number, setting: string): Record<string, string> {
  return {
    EADDRINUSE: `Port ${port} is taken: stop what uses it, or change ${setting}.`,
    EACCES: `This user may not open port ${port}: choose a ${setting} above 1023.`,
  };
}

/** The prefix is that of the two settings, as in `METRICS_HOST` and `METRICS_PORT`. */
export async function listen(app: FastifyInstance, host: string, port: number, prefix = ""): Promise<void> {
  const notOurs = `${host} is not an address of this machine: change ${prefix}HOST.`;
  const reasons: Record<string, string> = {
    ...portFailures(port, `${prefix}PORT`),
    EADDRNOTAVAIL: notOurs,
    ENOTFOUND: notOurs,
  };
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    const reason = reasons[error.code ?? ""];
    throw reason ? new StartupError(reason) : error;
  });
}
