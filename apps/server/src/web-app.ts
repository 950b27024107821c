import { existsSync } from "node:fs";
import { join } from "node:path";
import staticFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { StartupError } from "./startup-error.ts";

const BUILT_APP = join(import.meta.dirname, "../../web/dist");

/** Serves the built web app, and its page for every address that the app itself routes. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  if (!existsSync(BUILT_APP)) throw new StartupError("The web app is not built: run `npm run build`.");

  await app.register(staticFiles, { root: BUILT_APP, preCompressed: true });
  // These files have a hash of their content in their name.
  await app.register(staticFiles, {
    root: join(BUILT_APP, "_expo"),
    prefix: "/_expo/",
    preCompressed: true,
    immutable: true,
    maxAge: "1y",
    decorateReply: false,
  });
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === "GET" && request.headers.accept?.includes("text/html");
    return wantsPage ? reply.code(200).sendFile("index.html") : reply.code(404).send();
  });
}
