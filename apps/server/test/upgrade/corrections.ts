import { addMonthlyItems } from "./monthly-items.ts";

/**
 * Where today's server is meant to differ from version 1. A correction quotes its sentence from CHANGELOG.md,
 * names the recorded answers that it applies to, and edits each of them or returns a new one.
 */
export const CORRECTIONS = [
  {
    changelog: "A consultant has no employment, so their `hireDate` is the day on which they were added.",
    appliesTo: ["the list of people"],
    correct({ items }) {
      items.find(({ role }) => role === "payroll").hireDate = "2025-12-01";
    },
  },
  {
    changelog: "Built-in categories and holidays come in the caller's language until HR renames them",
    appliesTo: ["Tina's leave requests"],
    correct({ items }) {
      const italian = { "Annual leave (ferie)": "Ferie", "Time off (ROL)": "ROL" };
      for (const item of items) item.categoryName = italian[item.categoryName];
    },
  },
  {
    changelog: "A trip's `balance` is what is still to be settled.",
    appliesTo: ["the trip's statement"],
    correct(statement) {
      statement.balance = 0;
    },
  },
  {
    changelog: "`myDebt` is what `duePayments` says that the person owes, without waiting for a run.",
    appliesTo: ["Nico's debt"],
    correct: () => 2_00,
  },
  {
    changelog: "`teamAttendance` and `teamPresence` list people by surname.",
    appliesTo: ["everyone's totals for March"],
    correct({ items }) {
      const surnameOf = ({ name }) => name.split(" ")[1];
      items.sort((a, b) => surnameOf(a).localeCompare(surnameOf(b)));
    },
  },
  {
    changelog: "The month's CSV file and workbook end with columns for the codice fiscale and the certificate number",
    appliesTo: ["the CSV file of March, version 1"],
    correct(file) {
      const [headings, ...rows] = file.lines;
      const certificateOf = (row) => (/Emma.*-\d\d,MA,/.test(row) ? "123456789" : "");
      file.lines = [
        headings.replace("\r", ",Codice fiscale,Certificate number\r"),
        ...rows.map((row) => row.replace("\r", `,,${certificateOf(row)}\r`)),
      ];
    },
  },
  {
    changelog: "The Zucchetti file now has `VociRetributive`",
    appliesTo: ["the Zucchetti file of March, version 2"],
    correct: addMonthlyItems,
  },
  {
    changelog: "Give the new accounts their codes",
    appliesTo: ["the payment settings"],
    correct({ accounts }) {
      accounts.push(
        { key: "companyCard", name: "Company cards", code: "" },
        { key: "prepaid", name: "Prepaid by the company", code: "" },
        { key: "foreignVat", name: "Foreign VAT", code: "" },
      );
    },
  },
  {
    changelog: "The journal has three more columns at its end",
    appliesTo: ["the paid run's journal"],
    correct(file) {
      file.lines = file.lines.map((line, index) =>
        line.replace("\r", index === 0 ? ",Document type,VAT rate,VAT country\r" : ",,,\r"),
      );
    },
  },
];

/** What version 1 answered, with its corrections. */
export function expectedAnswer({ name, answer }) {
  let expected = structuredClone(answer);
  for (const correction of CORRECTIONS) {
    if (correction.appliesTo.includes(name)) expected = correction.correct(expected) ?? expected;
  }
  return expected;
}
