import { changePerson } from "@hr/testing/people";
import {
  attlog,
  IMPORT_PUNCH_FILE,
  LEAVE_OUT_PUNCHES,
  MATCH_BADGE,
  PREVIEW_PUNCH_FILE,
  SAVE_PUNCH_LAYOUT,
  SIDE_BY_SIDE,
  startPunchImport,
  UNDO_PUNCH_IMPORT,
  waitingPunchesOf,
} from "@hr/testing/punch-files";
import { ANY_HR, only, OWNER_MANAGER_AND_HR } from "../answers.ts";

const FILE = attlog("101 2027-02-22 17:00:00 out", "999 2027-02-22 09:00:00 in");

async function theirUpload(_arranged, caller) {
  return { uploadId: await caller.upload(FILE).catch(() => caller.newWrite().id) };
}

/** A lone Out of the employee waits, and so does an unknown badge. */
async function anImport({ hr, employee }, server) {
  await changePerson(hr, employee, { badgeNumber: "101" });
  const id = await startPunchImport(hr, FILE);
  await server.runJobs();
  return { id, memberId: employee.id, code: "999", input: (await waitingPunchesOf(hr)).at(-1) };
}

async function aLayout({ hr }) {
  const id = await hr.send(SAVE_PUNCH_LAYOUT, { input: SIDE_BY_SIDE });
  return { id, input: { ...SIDE_BY_SIDE, id } };
}

export const operations = {
  punchLayouts: { answers: ANY_HR, document: "{ punchLayouts { id } }" },
  savePunchLayout: { answers: only("hr"), document: SAVE_PUNCH_LAYOUT, arrange: aLayout },
  deletePunchLayout: {
    answers: only("hr"),
    document: "mutation ($id: Id!) { deletePunchLayout(id: $id) }",
    arrange: aLayout,
  },
  previewPunchFile: { answers: ANY_HR, document: PREVIEW_PUNCH_FILE, variables: theirUpload },
  importPunchFile: { answers: ANY_HR, document: IMPORT_PUNCH_FILE, variables: theirUpload },
  punchImports: { answers: ANY_HR, document: "{ punchImports { items { id } } }", arrange: anImport },
  undoPunchImport: { answers: only("hr"), document: UNDO_PUNCH_IMPORT, arrange: anImport },
  waitingPunches: { answers: ANY_HR, document: "{ waitingPunches { items { memberId } } }", arrange: anImport },
  matchPunchCode: { answers: only("hr"), document: MATCH_BADGE, arrange: anImport },
  leaveOutPunches: { answers: only("hr"), document: LEAVE_OUT_PUNCHES, arrange: anImport },
  checkWaitingPunches: { answers: ANY_HR, document: "mutation { checkWaitingPunches }" },
  changedFilePunches: {
    answers: OWNER_MANAGER_AND_HR,
    document: `query ($memberId: Id!) { changedFilePunches(memberId: $memberId, date: "2027-02-22") { time } }`,
    arrange: anImport,
  },
};
