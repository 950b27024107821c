import type { Duplex } from "node:stream";
import type { FastifyInstance } from "fastify";

const CHECK_MS = 250;

/** Without this, a connection that is kept alive, or the socket of a phone in a tunnel, would hold up a shutdown. */
export function closeConnectionsOnShutdown(app: FastifyInstance): void {
  const webSockets = new Set<Duplex>();
  app.server.on("upgrade", (_request, socket) => {
    webSockets.add(socket);
    socket.once("close", () => webSockets.delete(socket));
  });

  app.addHook("preClose", async () => {
    const timer = setInterval(() => {
      app.server.closeIdleConnections();
      for (const socket of webSockets) socket.destroy();
    }, CHECK_MS).unref();
    app.server.once("close", () => clearInterval(timer));
  });
}
