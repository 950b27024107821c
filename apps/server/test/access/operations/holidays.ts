import {
  aPatronDay,
  EDIT_IMPORTED_HOLIDAY,
  IMPORT_HOLIDAYS,
  REMOVE_HOLIDAY,
  REPUBLIC_DAY,
  SAVE_HOLIDAY,
} from "@hr/testing/holidays";
import { ANY_HR, only } from "../answers.ts";

async function aHoliday({ hr, siteIds }) {
  return { id: await aPatronDay(hr, siteIds.Turin) };
}

export const operations = {
  holidayYear: {
    answers: only("hr"),
    document: "query ($id: Id!) { holidayYear(siteId: $id, year: 2027) { country } }",
    arrange: ({ siteIds }) => ({ id: siteIds.Milan }),
  },
  holiday: { answers: only("hr"), document: "query ($id: Id!) { holiday(id: $id) { name } }", arrange: aHoliday },
  holidayRegions: { answers: ANY_HR, document: `{ holidayRegions(country: "DE") { code } }` },
  importHolidays: { answers: ANY_HR, document: IMPORT_HOLIDAYS, arrange: () => ({ input: { country: "IT" } }) },
  editImportedHoliday: { answers: ANY_HR, document: EDIT_IMPORTED_HOLIDAY, arrange: () => ({ input: REPUBLIC_DAY }) },
  saveHoliday: {
    answers: only("hr"),
    document: SAVE_HOLIDAY,
    arrange: ({ siteIds }) => ({
      input: { kind: "patron", name: "Sant'Ambrogio", date: "2027-12-07", siteId: siteIds.Milan },
    }),
  },
  removeHoliday: { answers: only("hr"), document: REMOVE_HOLIDAY, arrange: aHoliday },
};
