import { STARTING_LAYOUT } from "@hr/rules/payroll/layout";
import { DEFAULT_PAYROLL_SETTINGS } from "@hr/rules/payroll/pay-codes";

export const CLOSE_MONTH = `mutation ($month: Month! = "2027-02") { closeMonth(month: $month) }`;
export const REMIND_ABOUT_MONTH = `mutation { remindAboutMonth(month: "2027-03") }`;
export const EXPORT_ATTENDANCE = `mutation ($month: Month! = "2027-02", $version: Int, $siteId: Id, $format: PayrollFormat! = csv, $layoutId: Id) {
  exportAttendance(selection: { month: $month, version: $version, siteId: $siteId }, format: $format, layoutId: $layoutId)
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

export const CHOOSE_USUAL_FILE = `mutation ($format: PayrollFormat! = zucchetti, $layoutId: Id) {
  chooseUsualPayrollFile(format: $format, layoutId: $layoutId)
}`;
export const CHOOSE_FILE_OF_CLIENTS = `mutation ($memberIds: [Id!]!, $format: PayrollFormat! = zucchetti, $layoutId: Id) {
  chooseFileOfClients(memberIds: $memberIds, format: $format, layoutId: $layoutId)
}`;
export const EXPORT_CLIENTS = "mutation ($memberIds: [Id!]!) { exportClients(memberIds: $memberIds) }";
export const EXPORT_SHEET = `mutation ($month: Month! = "2027-03", $memberId: Id!) {
  exportAttendanceSheet(selection: { month: $month }, memberId: $memberId)
}`;
export const LET_CONSULTANT_KEEP_CODES =
  "mutation ($allowed: Boolean! = true) { letConsultantKeepCodes(allowed: $allowed) }";
export const SAVE_PAYROLL_CODES = "mutation ($input: PayrollCodesInput! = {}) { savePayrollCodes(input: $input) }";
export const SAVE_LAYOUT =
  "mutation ($id: Id, $input: PayrollLayoutInput!) { savePayrollLayout(id: $id, input: $input) }";

/** By default: number, date, pay code and quantity, with semicolons. Gives its id. */
export function aLayout(user, layout = {}) {
  return user.send(SAVE_LAYOUT, { input: { ...STARTING_LAYOUT, name: "My program", ...layout } });
}
