export const SUBJECTS = ["timesheet", "expense", "leave", "trip", "attendance"] as const;
export type Subject = (typeof SUBJECTS)[number];

/** How a round of approval ends. */
export type Outcome = "approved" | "rejected" | "withdrawn";
