import type { FastifyInstance } from "fastify";
import type { Mail } from "../src/mail/mailer.ts";
import type { MemoryMailer } from "./memory-mailer.ts";

export function mailAsText({ to, subject, text }: Mail): string {
  return `To: ${to}\nSubject: ${subject}\n\n${text}\n`;
}

/** Shows what would have been e-mailed, newest first. */
export function serveMailPage(app: FastifyInstance, mailer: MemoryMailer): void {
  app.get("/dev/mail", (_request, reply) => {
    const page = mailer.sent
      .toReversed()
      .map(mailAsText)
      .join(`\n${"-".repeat(72)}\n\n`);
    return reply
      .type("text/plain; charset=utf-8")
      .header("refresh", "5")
      .send(page || "No mail yet.");
  });
}
