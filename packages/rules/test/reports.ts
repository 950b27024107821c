export const IN_ENGLISH = { language: "en", tag: "en-GB" };

/** By default, the expenses of March 2027 by project. */
export function aReportQuery(query = {}) {
  return {
    type: "expenses",
    start: "2027-03-01",
    end: "2027-03-31",
    groupBy: "project",
    thenBy: null,
    filters: [],
    ...query,
  };
}

export function aGroup(key, amount, parts = []) {
  return { key, name: key, figures: [amount], parts };
}
