import { randomUUID } from "node:crypto";
import { aCodeFor, SET_REQUIREMENT, signInByCode } from "@hr/testing/accounts";
import { refusalOf } from "@hr/testing/api-user";
import { changePerson } from "@hr/testing/people";
import {
  appCode,
  aSecondFactor,
  CONFIRM_ADDRESS_CHANGE,
  CONFIRM_IDENTITY,
  FINISH_SETUP,
  MAKE_RESET_CODE,
  START_SETUP,
  TURN_OFF,
  WITH_SECOND_FACTOR,
} from "@hr/testing/second-factor";
import {
  anAnsweredSignIn,
  FINISH_SINGLE_SIGN_ON,
  START_SINGLE_SIGN_ON,
  workAccountOf,
} from "@hr/testing/single-sign-on";
import { aProviderFor } from "../../provider-fixture.ts";
import { ANY_HR, ANY_MEMBER, ANYONE, only } from "../answers.ts";

export const operations = {
  identityProviderName: { answers: ANYONE, document: "{ identityProviderName }" },
  startSingleSignOn: {
    answers: ANYONE,
    document: START_SINGLE_SIGN_ON,
    arrange: (company, server) => aProviderFor(server, company),
  },
  finishSingleSignOn: {
    answers: ANYONE,
    document: FINISH_SINGLE_SIGN_ON,
    async arrange(company, server) {
      await aProviderFor(server, company);
      return anAnsweredSignIn(server, workAccountOf({ email: `new.${company.employee.email}` }));
    },
  },
  signInWithSecondFactor: {
    answers: ANYONE,
    document: WITH_SECOND_FACTOR,
    async arrange(_company, server) {
      const email = `${randomUUID()}@example.com`;
      const { nextCode } = await aSecondFactor(server, await signInByCode(server, email));
      return { ...(await refusalOf(signInByCode(server, email))).values, code: nextCode };
    },
  },
  secondFactor: { answers: ANY_MEMBER, document: "{ secondFactor { isOn } }" },
  startSecondFactorSetup: { answers: ANY_MEMBER, document: START_SETUP },
  finishSecondFactorSetup: {
    answers: ANY_MEMBER,
    document: FINISH_SETUP,
    arrange: (_company, server) => server,
    async variables(server, caller) {
      if (!caller.email) return { id: randomUUID(), code: "123456" };
      const { id, secret } = await caller.send(START_SETUP);
      return { id, code: appCode(server, secret) };
    },
  },
  confirmIdentity: {
    answers: ANY_MEMBER,
    document: CONFIRM_IDENTITY,
    arrange: (_company, server) => server,
    variables: async (server, { email }) => ({ code: email ? await aCodeFor(server, email) : "123456" }),
  },
  turnOffSecondFactor: { answers: ANY_MEMBER, document: TURN_OFF },
  // Only the account of the new address may, even with the right code.
  confirmAddressChange: {
    answers: only(),
    document: CONFIRM_ADDRESS_CHANGE,
    async arrange({ hr, employee }, server) {
      const { nextCode } = await aSecondFactor(server, employee);
      await changePerson(hr, employee, { email: `new.${employee.email}` });
      return { id: employee.id, code: nextCode };
    },
  },
  signInSettings: { answers: ANY_HR, document: "{ signInSettings { met { secondFactor } } }" },
  setSignInRequirement: {
    answers: ANY_HR,
    document: SET_REQUIREMENT,
    arrange: () => ({ requirement: "secondFactor", required: false }),
  },
  hasSecondFactor: {
    answers: only("hr"),
    document: "query ($id: Id!) { hasSecondFactor(memberId: $id) }",
    arrange: ({ employee }) => ({ id: employee.id }),
  },
  makeResetCode: {
    answers: only("hr"),
    document: MAKE_RESET_CODE,
    async arrange({ hr, employee }, server) {
      await aSecondFactor(server, hr);
      await aSecondFactor(server, employee);
      return { id: employee.id };
    },
  },
};
