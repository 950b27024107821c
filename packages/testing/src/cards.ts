export const SAVE_CARD = "mutation ($input: CompanyCardInput!) { saveCompanyCard(input: $input) }";
export const IMPORT_STATEMENT = `mutation ($input: ImportInput!, $cardId: Id, $purchaseSign: PurchaseSign, $withSavedMapping: Boolean! = true) {
  importCardStatement(input: $input, cardId: $cardId, purchaseSign: $purchaseSign, withSavedMapping: $withSavedMapping) {
    status added unchanged notes ambiguousDate fileColumns { example } questions { name isOpen } problems { line cell code }
  }
}`;
export const DELETE_CARD_STATEMENT = `mutation ($id: Id!) { deleteCardStatement(id: $id, reason: "Wrong file.") }`;
export const CONFIRM_MATCH =
  "mutation ($chargeId: Id!, $expenseId: Id!) { confirmMatch(chargeId: $chargeId, expenseId: $expenseId) }";
export const DISMISS_OFFER =
  "mutation ($chargeId: Id!, $expenseId: Id!) { dismissOffer(chargeId: $chargeId, expenseId: $expenseId) }";
export const UNDO_MATCH = "mutation ($chargeId: Id!) { undoMatch(chargeId: $chargeId) }";
export const MARK_PRIVATE = "mutation ($chargeId: Id!) { markChargePrivate(chargeId: $chargeId) }";
export const SET_ASIDE = `mutation ($chargeId: Id!) { setChargeAside(chargeId: $chargeId, reason: "Yearly fee.") }`;
export const REOPEN_CHARGE = "mutation ($chargeId: Id!) { reopenCharge(chargeId: $chargeId) }";

/** The expense that `aCharge` is for by default. */
export const CARD_DINNER = { date: "2026-11-02", merchant: "Da Gino", amount: 49_00, paidBy: "companyCard" };

export function aCard({ hr, employee }, card = {}) {
  return hr.send(SAVE_CARD, { input: { memberId: employee.id, lastFour: "0001", ...card } });
}

/** Uploads a file and applies it. */
export async function importStatement(hr, file, { cardId, purchaseSign, withSavedMapping, ...answers } = {}) {
  const input = { uploadId: await hr.upload(file), apply: true, ...answers };
  return hr.send(IMPORT_STATEMENT, { input, cardId, purchaseSign, withSavedMapping });
}

/** Gives the employee a card, and imports a statement with one charge. Gives the charge's id. */
export async function aCharge(company, { amount = "49.00", merchant = "DA GINO MILANO", original = "," } = {}) {
  await aCard(company);
  const file = `Date,Merchant,Amount,Card,Original amount,Original currency\n2026-11-03,${merchant},${amount},0001,${original}`;
  await importStatement(company.hr, file, { purchaseSign: "positive" });
  return (await chargesOf(company.employee, "id"))[0].id;
}

export async function chargesOf(holder, fields: string) {
  return (await holder.send(`{ myCharges { items { ${fields} } } }`)).items;
}

export function readCharge(user, id: string, fields: string) {
  return user.send(`query ($id: Id!) { cardCharge(id: $id) { ${fields} } }`, { id });
}

export async function cardStatements(hr, fields: string) {
  return (await hr.send(`{ cardStatements { items { ${fields} } } }`)).items;
}
