import { DEFAULT_PAYROLL_SETTINGS } from "@hr/rules/payroll/pay-codes";

export const CLOSE_MONTH = `mutation ($month: Month! = "2027-02") { closeMonth(month: $month) }`;
export const REMIND_ABOUT_MONTH = `mutation { remindAboutMonth(month: "2027-03") }`;
export const EXPORT_ATTENDANCE = `mutation ($month: Month! = "2027-02", $version: Int, $siteId: Id, $format: PayrollFormat! = csv) {
  exportAttendance(selection: { month: $month, version: $version, siteId: $siteId }, format: $format)
}`;
export const SAVE_PAY_CODES = "mutation ($input: PayrollSettingsInput!) { savePayrollSettings(input: $input) }";
export const ADD_DOCUMENT = `mutation ($uploadId: Id!, $fileName: String! = "contract.txt", $input: DocumentInput!) {
  addDocument(uploadId: $uploadId, fileName: $fileName, input: $input)
}`;
export const SAVE_DOCUMENT = "mutation ($id: Id!, $input: DocumentInput!) { saveDocument(id: $id, input: $input) }";
export const DELETE_DOCUMENT = "mutation ($id: Id!) { deleteDocument(id: $id) }";
export const SHARE_RUN_TOTALS = "mutation ($id: Id!) { shareRunTotals(runId: $id) }";
export const DOWNLOAD_DOCUMENT = "mutation ($id: Id!) { downloadDocument(id: $id) { name link } }";

/** By default February 2027. Gives the version's number. */
export function closeMonth(hr, month?: string) {
  return hr.send(CLOSE_MONTH, { month });
}

export function changePayCodes(hr, changes) {
  return hr.send(SAVE_PAY_CODES, { input: { ...DEFAULT_PAYROLL_SETTINGS, ...changes } });
}

export async function aDocument(hr, { content = "Terms of work", fileName = "contract.txt", ...input } = {}) {
  const uploadId = await hr.upload(content);
  return hr.send(ADD_DOCUMENT, { uploadId, fileName, input: { title: "Contract", ...input } });
}
