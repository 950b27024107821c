import { once } from "node:events";
import { connect, createServer } from "node:net";

/** Passes each connection on to the address that `nextTarget` gives, until a drill breaks it. */
export async function startProxy(nextTarget) {
  const connections = new Set<() => void>();

  const listener = createServer({ noDelay: true }, (caller) => {
    const address = proxy.down ? undefined : nextTarget();
    if (!address) return caller.destroy();

    const target = connect({ ...address, noDelay: true });
    function cut() {
      connections.delete(cut);
      caller.destroy();
      target.destroy();
    }
    connections.add(cut);
    caller.on("error", cut).on("close", cut).pipe(target);
    target.on("error", cut).on("end", () => caller.end());
    target.on("data", (reply) => {
      if (proxy.dropsReply(reply)) cut();
      else if (proxy.hangsAtReply(reply)) target.pause();
      else caller.write(reply);
    });
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");

  const proxy = {
    port: listener.address().port,
    /** Turns new connections away. */
    down: false,
    /** Asked about each piece of a reply. Yes cuts the connection, so the work is done and the caller never hears. */
    dropsReply: (_reply: Buffer) => false,
    /** Likewise, but yes leaves the connection open, and no further reply comes. */
    hangsAtReply: (_reply: Buffer) => false,
    cutConnections() {
      for (const cut of connections) cut();
    },
    async close() {
      proxy.cutConnections();
      await once(listener.close(), "close");
    },
  };
  return proxy;
}
