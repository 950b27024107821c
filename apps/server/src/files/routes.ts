import { MAX_FILE_BYTES } from "@hr/rules/input/file-size";
import { create as contentDisposition } from "content-disposition";
import type { FastifyError, FastifyInstance } from "fastify";
import mime from "mime";
import type { Runtime } from "../services.ts";
import { isValidLink } from "./signed-links.ts";

interface FileRequest {
  Params: { "*": string };
  Querystring: { name: string };
  Body: Buffer | undefined;
}

export async function fileRoutes(app: FastifyInstance, runtime: Runtime): Promise<void> {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, (_request, body, done) => done(null, body));

  // The link is checked before the body is read.
  app.addHook<FileRequest>("onRequest", (request, reply, done) => {
    if (isValidLink(runtime, request.method, request.params["*"], request.query)) done();
    else void reply.code(403).send({ code: "LINK_EXPIRED" });
  });

  app.setErrorHandler((error: FastifyError, _request, reply) => {
    if (error.statusCode === 413) return reply.code(413).send({ code: "FILE_TOO_LARGE" });
    runtime.log.error({ stack: error.stack }, "A file request failed.");
    return reply.code(500).send({ code: "SERVER_FAULT" });
  });

  app.put<FileRequest>("/files/*", { bodyLimit: MAX_FILE_BYTES }, async (request, reply) => {
    await runtime.files.write(request.params["*"], request.body ?? Buffer.alloc(0));
    return reply.code(204).send();
  });

  app.get<FileRequest>("/files/*", async (request, reply) => {
    const bytes = await runtime.files.read(request.params["*"]);
    if (!bytes) return reply.code(404).send({ code: "LINK_EXPIRED" });
    return reply
      .type(mime.getType(request.query.name) ?? "application/octet-stream")
      .header("content-disposition", contentDisposition(request.query.name))
      .header("x-content-type-options", "nosniff")
      .header("cache-control", "private, no-store")
      .send(bytes);
  });
}
