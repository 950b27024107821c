import { CHOOSE_EMAIL_TOPICS, MARK_NOTICE_READ, MARK_NOTICES_READ, noticesOf } from "@hr/testing/notifications";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { ANY_MEMBER, only } from "../answers.ts";

export const operations = {
  notices: { answers: ANY_MEMBER, document: "{ notices { items { id } } }" },
  noticeSummary: { answers: ANY_MEMBER, document: "{ noticeSummary { unread } }" },
  emailTopics: { answers: ANY_MEMBER, document: "{ emailTopics }" },
  chooseEmailTopics: { answers: ANY_MEMBER, document: CHOOSE_EMAIL_TOPICS, arrange: () => ({ topics: [] }) },
  markNoticesRead: {
    answers: ANY_MEMBER,
    document: MARK_NOTICES_READ,
    arrange: () => ({ upTo: "2027-03-01T12:00:00Z" }),
  },
  markNoticeRead: {
    answers: only("manager"),
    document: MARK_NOTICE_READ,
    async arrange({ employee, manager }) {
      await aSubmittedWeek(employee);
      const [{ id }] = await noticesOf(manager);
      return { id };
    },
  },
};
