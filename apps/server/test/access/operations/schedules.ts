import {
  contractInput,
  EARLY,
  SAVE_CONTRACT,
  SAVE_SCHEDULE,
  SAVE_SHIFT,
  scheduleInput,
  shiftInput,
} from "@hr/testing/schedules";
import { ANY_HR, ANY_HR_OR_SITE_HR, ANY_MANAGER_OR_HR } from "../answers.ts";

export const operations = {
  shifts: { answers: ANY_MANAGER_OR_HR, document: "{ shifts { id } }" },
  schedules: { answers: ANY_HR_OR_SITE_HR, document: "{ schedules { id } }" },
  contracts: { answers: ANY_HR_OR_SITE_HR, document: "{ contracts { id } }" },
  saveShift: { answers: ANY_HR, document: SAVE_SHIFT, arrange: () => ({ input: shiftInput(EARLY) }) },
  saveSchedule: {
    answers: ANY_HR,
    document: SAVE_SCHEDULE,
    arrange: () => ({ input: scheduleInput({ days: ["free"] }) }),
  },
  saveContract: { answers: ANY_HR, document: SAVE_CONTRACT, arrange: () => ({ input: contractInput() }) },
};
