import { randomUUID } from "node:crypto";
import { aCodeFor, SEND_CODE, SET_PASSWORD, WITH_CODE, WITH_PASSWORD } from "../../builders/accounts.ts";
import { ANY_EMPLOYEE, ANY_MEMBER, ANYONE, only } from "../answers.ts";

const password = "a long password";

export const operations = {
  viewer: {
    answers: ANY_MEMBER,
    document: "{ viewer { memberships { memberId } workplace { organisation { id } } } }",
  },
  changes: { answers: ANY_MEMBER, document: "subscription { changes }" },
  createUpload: { answers: ANY_EMPLOYEE, document: "mutation { createUpload { link } }" },
  sendCode: { answers: ANYONE, document: SEND_CODE, arrange: () => ({ email: `${randomUUID()}@example.com` }) },
  signInWithCode: {
    answers: ANYONE,
    document: WITH_CODE,
    arrange: async ({ employee }, server) => ({ email: employee.email, code: await aCodeFor(server, employee.email) }),
  },
  signInWithPassword: {
    answers: ANYONE,
    document: WITH_PASSWORD,
    async arrange({ employee }) {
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
  signOut: { answers: ANY_MEMBER, document: "mutation { signOut }" },
};
