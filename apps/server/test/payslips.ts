import {
  CARLO_CODE,
  EMMA_CODE,
  OPEN_OWN_DOCUMENT,
  ownDocuments,
  payslipsSaying,
  PUBLISH_DELIVERY,
  setUpPayslips,
  uploadDelivery,
} from "@hr/testing/payslips";
import { readPdf } from "@hr/testing/pdf-files";

export const EMMA_PAGE = `${EMMA_CODE} Net 1500`;
export const CARLO_PAGE = `${CARLO_CODE} Net 2900`;

/** An uploaded PDF, once it has been split. */
export async function aDraft(server, company, { pages = [EMMA_PAGE, CARLO_PAGE], bytes, input, by = company.hr } = {}) {
  await setUpPayslips(company);
  const id = await uploadDelivery(by, bytes ?? (await payslipsSaying(...pages)), input);
  await server.runJobs();
  return id;
}

export async function aPublished(server, company, options = {}) {
  const id = await aDraft(server, company, options);
  await company.hr.send(PUBLISH_DELIVERY, { id });
  return id;
}

export async function linesOf(user, id: string, view: string, fields: string) {
  return (await user.send(`query ($id: Id!) { deliveryLines(id: $id, view: ${view}) { items { ${fields} } } }`, { id }))
    .items;
}

export async function textsOf(bytes) {
  return (await readPdf(bytes)).map(({ lines }) => lines.join("\n"));
}

/** Opens the person's newest document, and gives its bytes. */
export async function openNewest(user, formerMemberId?) {
  const [{ id }] = await ownDocuments(user, formerMemberId);
  return user.download((await user.send(OPEN_OWN_DOCUMENT, { id, formerMemberId })).link);
}
