import {
  aContract,
  aSchedule,
  aShift,
  ASSIGN_TERMS,
  contractInput,
  EARLY,
  previewOf,
  removeVersionOf,
  SAVE_PAY_ITEMS,
  scheduleInput,
  shiftInput,
} from "@hr/testing/schedules";
import { ANY_HR, only } from "../answers.ts";

const APRIL = "2027-04-01";

function assignment({ employee }) {
  return { input: { validFrom: APRIL, scheduleId: null, groups: [{ memberIds: [employee.id] }] } };
}

export const operations = {
  removeShiftVersion: {
    answers: only("hr"),
    document: removeVersionOf("Shift"),
    arrange: async ({ hr }) => ({ id: await aShift(hr), validFrom: APRIL }),
  },
  removeScheduleVersion: {
    answers: only("hr"),
    document: removeVersionOf("Schedule"),
    arrange: async ({ hr }) => ({ id: await aSchedule(hr, { days: ["free"] }), validFrom: APRIL }),
  },
  removeContractVersion: {
    answers: only("hr"),
    document: removeVersionOf("Contract"),
    arrange: async ({ hr }) => ({ id: await aContract(hr), validFrom: APRIL }),
  },
  assignTerms: { answers: only("hr", "siteHr"), document: ASSIGN_TERMS, arrange: assignment },

  previewShift: {
    answers: only("hr"),
    document: previewOf("Shift"),
    arrange: async ({ hr }) => ({ input: shiftInput({ ...EARLY, id: await aShift(hr) }) }),
  },
  previewSchedule: {
    answers: only("hr"),
    document: previewOf("Schedule"),
    arrange: async ({ hr }) => ({
      input: scheduleInput({ id: await aSchedule(hr, { days: ["free"] }), days: ["rest"] }),
    }),
  },
  previewContract: {
    answers: only("hr"),
    document: previewOf("Contract"),
    arrange: async ({ hr }) => ({ input: contractInput({ id: await aContract(hr) }) }),
  },
  previewAssignment: { answers: only("hr", "siteHr"), document: previewOf("Assignment"), arrange: assignment },
  previewTerms: {
    answers: only("hr", "siteHr"),
    document: previewOf("Terms"),
    arrange: ({ employee, siteIds }) => ({ input: { memberId: employee.id, validFrom: APRIL, siteId: siteIds.Milan } }),
  },

  payItems: { answers: ANY_HR, document: "{ payItems { key } }" },
  savePayItems: { answers: ANY_HR, document: SAVE_PAY_ITEMS, arrange: () => ({ input: { companyCode: "1" } }) },
};
