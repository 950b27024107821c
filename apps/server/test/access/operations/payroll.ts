import { ANY_HR_OR_CONSULTANT, only } from "../answers.ts";

const EXPORT_ATTENDANCE = `mutation { exportAttendance(month: "2027-02") }`;

export const operations = {
  exportAttendance: { answers: ANY_HR_OR_CONSULTANT, document: EXPORT_ATTENDANCE },
  export: {
    answers: only("consultant"),
    document: "query ($id: Id!) { export(id: $id) { status } }",
    arrange: async ({ consultant }) => ({ id: await consultant.send(EXPORT_ATTENDANCE) }),
  },
};
