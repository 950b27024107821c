import { aPdfSaying } from "./pdf-files.ts";
import { changePerson } from "./people.ts";

/** Invented, with right check letters. */
export const EMMA_CODE = "PRVTST80A41Z999Y";
export const CARLO_CODE = "PRVTST80A01Z999U";
export const OTHER_CODE = "PRVTST80A01Z99VJ";

export const FEBRUARY_PAYSLIPS = { kind: "payslip", month: "2027-02" };

export const ADD_DELIVERY =
  "mutation ($uploadId: Id!, $input: DeliveryInput!) { addDelivery(uploadId: $uploadId, input: $input) }";
export const PUBLISH_DELIVERY =
  "mutation ($id: Id!, $revision: Int! = 1) { publishDelivery(id: $id, revision: $revision) }";
export const SPLIT_AGAIN = "mutation ($id: Id!) { splitDeliveryAgain(id: $id) }";
export const GIVE_PAGE =
  "mutation ($id: Id!, $page: Int!, $memberId: Id) { giveDeliveryPage(id: $id, page: $page, memberId: $memberId) }";
export const EXPORT_PAGE = "mutation ($id: Id!, $page: Int!) { exportDeliveryPage(id: $id, page: $page) }";
export const EXPORT_FOR_PRINT = "mutation ($id: Id!) { exportDeliveryForPrint(id: $id) }";
export const DELETE_DELIVERY = "mutation ($id: Id!) { deleteDelivery(id: $id) }";
export const WITHDRAW_DELIVERY = "mutation ($id: Id!) { withdrawDelivery(id: $id) }";
export const WITHDRAW_DOCUMENT = "mutation ($id: Id!) { withdrawPersonalDocument(id: $id) }";
export const INSPECT_DOCUMENT = "mutation ($id: Id!) { inspectPersonalDocument(id: $id) { name link } }";
export const SWITCH_CONSULTANT = "mutation ($on: Boolean! = true) { switchConsultantDelivery(on: $on) }";
export const OPEN_OWN_DOCUMENT =
  "mutation ($id: Id!, $formerMemberId: Id) { openOwnDocument(id: $id, formerMemberId: $formerMemberId) { name link } }";

/** Switches the area on, and gives Emma and Carlo their codes. */
export async function setUpPayslips({ hr, employee, colleague }) {
  await hr.send("mutation { chooseAreas(areas: [clocking, payslips]) }");
  await changePerson(hr, employee, { codiceFiscale: EMMA_CODE });
  await changePerson(hr, colleague, { codiceFiscale: CARLO_CODE });
}

export async function payslipsSaying(...pages: string[]) {
  return (await aPdfSaying(...pages)).save();
}

export async function uploadDelivery(user, bytes, input = FEBRUARY_PAYSLIPS) {
  return user.send(ADD_DELIVERY, { uploadId: await user.upload(bytes), input });
}

export function readDelivery(user, id: string, fields: string) {
  return user.send(`query ($id: Id!) { delivery(id: $id) { ${fields} } }`, { id });
}

export async function ownDocuments(user, formerMemberId?) {
  const query = "query ($formerMemberId: Id) { ownDocuments(formerMemberId: $formerMemberId) { items { id title } } }";
  return (await user.send(query, { formerMemberId })).items;
}
