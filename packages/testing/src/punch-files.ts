export const PREVIEW_PUNCH_FILE = `mutation ($uploadId: Id!, $layoutId: String, $from: Date) {
  previewPunchFile(uploadId: $uploadId, layoutId: $layoutId, from: $from) {
    layoutId newCount knownCount start end peopleCount unknownCodes unreadable { line code } punches { code date time pressed }
  }
}`;
export const IMPORT_PUNCH_FILE = `mutation ($uploadId: Id!, $layoutId: String! = "zkteco", $from: Date) {
  importPunchFile(uploadId: $uploadId, layoutId: $layoutId, from: $from, fileName: "1_attlog.dat")
}`;
export const UNDO_PUNCH_IMPORT = "mutation ($id: Id!) { undoPunchImport(id: $id) }";
export const SAVE_PUNCH_LAYOUT = "mutation ($input: PunchLayoutInput!) { savePunchLayout(input: $input) }";
export const LEAVE_OUT_PUNCHES = "mutation ($input: WaitingPunchesInput!) { leaveOutPunches(input: $input) }";
export const MATCH_BADGE = `mutation ($code: String!, $memberId: Id!, $keepsBadge: Boolean! = true) {
  matchPunchCode(codeKind: badge, code: $code, memberId: $memberId, keepsBadge: $keepsBadge)
}`;

const column = (number: number) => ({ from: number, to: number });

/** For lines such as `Emma Employee;22/02/2027;09:00;17:00`. */
export const SIDE_BY_SIDE = {
  name: "Earlier system",
  separator: "semicolon",
  codeKind: "person",
  code: column(1),
  date: column(2),
  dateOrder: "dayFirst",
  times: [column(3), column(4)],
};

/** A ZKTeco file, from punches such as `101 2027-02-22 08:00:00 in`. */
export function attlog(...punches: string[]) {
  const lines = punches.map((punch) => {
    const [badge, date, time, key] = punch.split(" ");
    return [badge.padStart(9), `${date} ${time}`, 1, key === "in" ? 0 : 1, 4, 0].join("\t");
  });
  return lines.join("\r\n");
}

export async function previewPunches(hr, file, choices = {}) {
  return hr.send(PREVIEW_PUNCH_FILE, { uploadId: await hr.upload(file), ...choices });
}

/** Gives the import's id. Its job has yet to run. */
export async function startPunchImport(hr, file, choices = {}) {
  return hr.send(IMPORT_PUNCH_FILE, { uploadId: await hr.upload(file), ...choices });
}

export async function waitingPunchesOf(hr) {
  return (await hr.send("{ waitingPunches { items { codeKind code memberId reason start end count } } }")).items;
}
