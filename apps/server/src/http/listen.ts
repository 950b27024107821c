import type { FastifyInstance } from "fastify";
import { StartupError } from "../startup-error.ts";

export async function listen(app: FastifyInstance, host: string, port: number): Promise<void> {
  const notOurs = `${host} is not an address of this machine: change HOST.`;
  const reasons: Record<string, string> = {
    EADDRINUSE: `Port ${port} is taken: stop what uses it, or change PORT.`,
    EACCES: `This user may not open port ${port}: choose a PORT above 1023.`,
    EADDRNOTAVAIL: notOurs,
    ENOTFOUND: notOurs,
  };
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    const reason = reasons[error.code ?? ""];
    throw reason ? new StartupError(reason) : error;
  });
}
