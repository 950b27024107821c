import { fork } from "node:child_process";
import { once } from "node:events";

/** Starts `serve.ts` in a process of its own, and leaves its address in TEST_SERVER_URL. Returns what stops it. */
export async function launchServer(...args: string[]) {
  const server = fork("apps/server/test/serve.ts", args, { execArgv: [] });
  const exit = once(server, "exit");
  const failure = exit.then(() => Promise.reject(new Error("The test server did not start.")));
  [process.env.TEST_SERVER_URL] = await Promise.race([once(server, "message"), failure]);
  return async () => {
    server.disconnect();
    await exit;
  };
}
