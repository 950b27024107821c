/** What each table can be sorted by. A key is the name of a field of its rows, unless a comment says more. */
export interface SortKeys {
  people: "name" | "payrollNumber" | "role" | "managerName" | "department" | "siteName" | "status";
  projects: "code" | "name" | "customerName" | "active";
  auditEntries: "at" | "actorName";
  teamCalendar: "name";
  /** `name`, or a category's id. */
  teamLeaveBalances: string;
  expenseReports: "title" | "memberName" | "start" | "count" | "status" | "total";
  tripBudgets: "travellerName" | "destination" | "start" | "spent" | "budget";
  teamWeeks: "name" | "status" | "remindedAt" | "minutes" | "dueMinutes";
  /** Those that are due, and those of a run. */
  payments: "name" | "expenses" | "advances" | "amount";
  paymentRuns: "number" | "date" | "route" | "status" | "people" | "total";
  repayments: "name" | "date" | "amount";
  unbilledCustomers: "customerName" | "start" | "total" | "grandTotal";
  billedStatements: "customerName" | "invoiceReference" | "start" | "total" | "grandTotal";
  /** Of a draft, and of a billed statement. */
  statementLines: "date" | "description" | "memberName" | "projectName" | "amount";
  /** `name`, `payrollNumber`, or a pay item's key. */
  payrollPeople: string;
  /** `date`, `personName`, `description`, or one of the report's measures. */
  reportRecords: string;
}
