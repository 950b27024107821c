import assert from "node:assert/strict";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createServer, type Socket } from "node:net";
import { TLSSocket } from "node:tls";
import { onTestFinished } from "vitest";

/** Self-signed for the name `localhost`, and valid until 2120. Its key protects nothing. */
export const CERTIFICATE_FILE = `${import.meta.dirname}/files/localhost.crt`;
const KEY_FILE = `${import.meta.dirname}/files/localhost.key`;
const TLS_REQUEST = Buffer.from("0000000804d2162f", "hex");

function protocolMessage(type: string, body: string): Buffer {
  const message = Buffer.from(`${type}\0\0\0\0${body}`);
  message.writeInt32BE(message.length - 1, 1);
  return message;
}

/** The first two steps of SCRAM. The driver needs the password at the second. */
export const PASSWORD_REQUEST = [
  protocolMessage("R", "\0\0\0\x0aSCRAM-SHA-256\0\0"),
  protocolMessage("R", "\0\0\0\x0b"),
];

export function aRefusal(code: string, routine: string, text: string): Buffer[] {
  return [protocolMessage("E", `SFATAL\0C${code}\0M${text}\0R${routine}\0\0`)];
}

/** Tests cannot change how the real PostgreSQL is set up. This gives its answers in turn, then hangs up. Returns its port. */
export async function aPostgresThatAnswers(answers: Buffer[], { offersTls = true } = {}): Promise<number> {
  const unsent = [...answers];

  function serve(socket: Socket): void {
    // A client that rejects the certificate cuts the connection.
    socket.on("error", () => socket.destroy());
    socket.on("data", (request: Buffer) => {
      if (!request.equals(TLS_REQUEST)) answer(socket);
      else if (offersTls) startTls(socket);
      else socket.end("N");
    });
  }

  function answer(socket: Socket): void {
    const next = unsent.shift();
    if (next) socket.write(next);
    else socket.end();
  }

  function startTls(socket: Socket): void {
    socket.write("S");
    serve(new TLSSocket(socket, { isServer: true, cert: readFileSync(CERTIFICATE_FILE), key: readFileSync(KEY_FILE) }));
  }

  const server = createServer(serve).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server[Symbol.asyncDispose]());
  const address = server.address();
  assert(address && typeof address === "object");
  return address.port;
}
