import type { IncomingMessage } from "node:http";
import { checkFileSize } from "@hr/rules/input/file-size";
import { Refusal } from "@hr/rules/refusals/refusal";
import { create as contentDisposition } from "content-disposition";
import type { FastifyInstance } from "fastify";
import mime from "mime";
import { sendFault } from "../http/send-fault.ts";
import type { Runtime } from "../services.ts";
import { isValidLink } from "./signed-links.ts";

interface FileRequest {
  Params: { "*": string };
  Querystring: { name: string };
}

/** Files pass between the network and the store in pieces, so many at once take little memory. */
export async function fileRoutes(app: FastifyInstance, runtime: Runtime): Promise<void> {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", (_request, _body, done) => done(null));

  // The link is checked before the body is read.
  app.addHook<FileRequest>("onRequest", (request, reply, done) => {
    const method = request.method === "HEAD" ? "GET" : request.method;
    if (isValidLink(runtime, method, request.params["*"], request.query)) done();
    else void reply.code(403).send({ code: "LINK_EXPIRED" });
  });

  app.setErrorHandler((error, request, reply) => {
    // A sender may not read the answer until it has sent the rest.
    request.raw.resume();
    if (error instanceof Refusal) return reply.code(413).send({ code: error.code });
    if (!request.raw.readableAborted) request.log.error({ err: error }, "A file request failed.");
    return sendFault(reply);
  });

  app.put<FileRequest>("/files/*", async (request, reply) => {
    checkFileSize(Number(request.headers["content-length"] ?? 0));
    await runtime.files.write(request.params["*"], withinSizeLimit(request.raw));
    return reply.code(204).send();
  });

  // A browser tells the app nothing about a download, so the app asks this first.
  app.head<FileRequest>("/files/*", async (request, reply) => {
    const size = await runtime.files.sizeOf(request.params["*"]);
    return reply
      .code(size === null ? 404 : 200)
      .header("cache-control", "private, no-store")
      .send();
  });

  app.get<FileRequest>("/files/*", async (request, reply) => {
    const file = await runtime.files.open(request.params["*"]);
    if (!file) return reply.code(404).send({ code: "LINK_EXPIRED" });
    return reply
      .type(mime.getType(request.query.name) ?? "application/octet-stream")
      .header("content-length", file.size)
      .header("content-disposition", contentDisposition(request.query.name))
      .header("cache-control", "private, no-store")
      .send(file.stream);
  });
}

async function* withinSizeLimit(body: IncomingMessage): AsyncIterable<Uint8Array> {
  const pieces: AsyncIterable<Buffer> = body.iterator({ destroyOnReturn: false });
  let size = 0;
  for await (const piece of pieces) {
    size += piece.length;
    checkFileSize(size);
    yield piece;
  }
}
