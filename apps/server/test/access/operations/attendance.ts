import { START } from "../../fixtures.ts";
import { ANY_EMPLOYEE } from "../answers.ts";

export const operations = {
  recentPunches: { answers: ANY_EMPLOYEE, document: "{ recentPunches { id } }" },
  punch: {
    answers: ANY_EMPLOYEE,
    document: "mutation ($write: WriteInput!, $at: Instant!) { punch(write: $write, kind: in, at: $at, sentAt: $at) }",
    variables: (_, caller) => ({ write: caller.newWrite(), at: START }),
  },
};
