import { ANSWER_ADDRESSES } from "@hr/rules/accounts/single-sign-on";
import type { FastifyInstance } from "fastify";
import type { Runtime } from "../../../services.ts";
import { CALLBACK_PATH } from "./identity-provider.ts";
import { clientOfState } from "./sign-in.ts";

/** Only passes the provider's answer on, to one of two fixed addresses. It signs nobody in. */
export async function singleSignOnRoutes(app: FastifyInstance, { publicUrl }: Runtime): Promise<void> {
  app.get(CALLBACK_PATH, (request, reply) => {
    const answer = new URL(request.url, publicUrl).searchParams;
    const address = ANSWER_ADDRESSES[clientOfState(answer.get("state"))];
    return reply.header("cache-control", "no-store").redirect(`${address}${answer.toString()}`);
  });
}
