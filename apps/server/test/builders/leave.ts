import { approve } from "./approvals.ts";

export const REQUEST_LEAVE = "mutation ($input: LeaveInput!) { requestLeave(input: $input) }";

/** The category with this word in its name: "ferie", "ROL", "malattia", "L.104" or "Unpaid". */
export async function absenceCategoryId(person, word = "ferie") {
  const categories = await person.send("{ absenceCategories { id name } }");
  return categories.find(({ name }) => name.toLowerCase().includes(word.toLowerCase())).id;
}

/** Asks for leave and gives its id. By default it is one day of ferie, on Monday 8 March 2027. */
export async function aLeaveRequest(person, { category = "ferie", start = "2027-03-08", end = start, ...leave } = {}) {
  const categoryId = await absenceCategoryId(person, category);
  return person.send(REQUEST_LEAVE, { input: { categoryId, start, end, ...leave } });
}

export async function anApprovedLeave(person, approver, leave = {}) {
  const id = await aLeaveRequest(person, leave);
  await approve(approver, id);
  return id;
}
