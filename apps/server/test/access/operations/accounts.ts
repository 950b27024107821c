import { randomUUID } from "node:crypto";
import {
  aCodeFor,
  DELETE_ACCOUNT,
  REGISTER_PUSH_TOKEN,
  SEND_CODE,
  SET_PASSWORD,
  signInByCode,
  WITH_CODE,
  WITH_PASSWORD,
} from "@hr/testing/accounts";
import { invite } from "@hr/testing/people";
import { aCompany } from "../../fixtures.ts";
import { ANY_EMPLOYEE, ANY_MEMBER, ANYONE, only, withFinance } from "../answers.ts";

const password = "a long password";

async function aSuccessorInHr(server, hr) {
  const email = `${randomUUID()}@example.com`;
  await invite(hr, { email, role: "hr" });
  await signInByCode(server, email);
}

export const operations = {
  viewer: {
    answers: ANY_MEMBER,
    document: "{ viewer { memberships { memberId } workplace { organisation { id } } } }",
  },
  changes: { answers: ANY_MEMBER, document: "subscription { changes }" },
  changesByTopic: { answers: ANY_MEMBER, document: "subscription { changesByTopic { topics } }" },
  createUpload: { answers: withFinance(ANY_EMPLOYEE), document: "mutation { createUpload { link } }" },
  sendCode: { answers: ANYONE, document: SEND_CODE, arrange: () => ({ email: `${randomUUID()}@example.com` }) },
  signInWithCode: {
    answers: ANYONE,
    document: WITH_CODE,
    async arrange(_company, server) {
      const { employee } = await aCompany(server);
      return { email: employee.email, code: await aCodeFor(server, employee.email) };
    },
  },
  signInWithPassword: {
    answers: ANYONE,
    document: WITH_PASSWORD,
    async arrange(_company, server) {
      const { employee } = await aCompany(server);
      await employee.send(SET_PASSWORD, { password });
      return { email: employee.email, password };
    },
  },
  enterOrganisation: {
    answers: only("owner"),
    document: "mutation ($id: Id!) { enterOrganisation(memberId: $id) { token } }",
    arrange: ({ employee }) => ({ id: employee.id }),
  },
  setPassword: { answers: ANY_MEMBER, document: SET_PASSWORD, arrange: () => ({ password }) },
  registerPushToken: {
    answers: ANY_MEMBER,
    document: REGISTER_PUSH_TOKEN,
    arrange: () => ({ token: `ExponentPushToken[${randomUUID()}]` }),
  },
  deleteAccount: {
    answers: ANY_MEMBER,
    document: DELETE_ACCOUNT,
    arrange: (_company, server) => server,
    async variables(server, caller) {
      if (caller.email?.startsWith("hr@")) await aSuccessorInHr(server, caller);
      return { email: caller.email ?? "nobody@example.com" };
    },
  },
  signOut: { answers: ANY_MEMBER, document: "mutation { signOut }" },
};
