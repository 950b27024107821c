export const SAVE_HOLIDAY = "mutation ($input: HolidayInput!) { saveHoliday(input: $input) }";
export const REMOVE_HOLIDAY = "mutation ($id: Id!) { removeHoliday(id: $id) }";
export const IMPORT_HOLIDAYS = "mutation ($input: HolidayImportInput!) { importHolidays(input: $input) }";
export const EDIT_IMPORTED_HOLIDAY = "mutation ($input: HolidayEditInput!) { editImportedHoliday(input: $input) }";

export const REPUBLIC_DAY = { country: "IT", original: "2027-06-02", date: "2027-06-02", name: "Republic Day" };

export function aPatronDay(hr, siteId, date = "2027-06-24") {
  return hr.send(SAVE_HOLIDAY, { input: { kind: "patron", name: "San Giovanni", siteId, date } });
}
