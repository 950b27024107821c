import { INVITE_PERSON } from "../../builders/people.ts";
import { ANY_EMPLOYEE, only } from "../answers.ts";

export const operations = {
  directory: { answers: ANY_EMPLOYEE, document: "{ directory { items { id } } }" },
  invitePerson: {
    answers: only("hr"),
    document: INVITE_PERSON,
    arrange: ({ siteIds }) => ({
      input: { name: "Nina", email: "nina@example.com", role: "hr", language: "en", siteId: siteIds.Milan },
    }),
  },
};
