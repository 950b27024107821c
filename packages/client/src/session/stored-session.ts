import { rightsOf } from "@hr/rules/people/role-choice";
import { eraseSavedCaches } from "../api/saved-cache.ts";
import type { Device } from "../device/device.ts";
import type { SignedIn, Viewer, Workplace } from "./viewer.ts";

type Stores = Pick<Device, "secrets" | "storage">;

const TOKEN = "token";
const VIEWER = "viewer";
const ADDED_SINCE_VERSION_1 = {
  formerMemberships: [],
  addressChanges: [],
  bySingleSignOn: false,
  unmetRequirement: null,
};
const FLAGS_OF_VERSION_1: Partial<Workplace["flags"]> = {
  areas: ["clocking", "timesheets", "expenses", "trips", "recharge"],
  keepsTimesheet: true,
  worksShifts: false,
  hasOwnShifts: false,
  deliversPayslips: false,
  getsDocuments: false,
  seesRevenue: false,
  leadsProjects: false,
};

export async function readStoredSession({ secrets, storage }: Stores): Promise<SignedIn | null> {
  const viewer = await storage.get(VIEWER);
  return viewer === null ? null : { token: await secrets.get(TOKEN), viewer: upgraded(JSON.parse(viewer)) };
}

/** Version 1 stored a member's role, and none of their other rights. It had no shifts and no payslips. */
function upgraded(stored: Omit<Viewer, keyof typeof ADDED_SINCE_VERSION_1>): Viewer {
  const viewer = { ...ADDED_SINCE_VERSION_1, ...stored };
  const { workplace } = viewer;
  if (!workplace) return viewer;
  const member = { ...workplace.member, ...rightsOf(workplace.member) };
  return { ...viewer, workplace: { ...workplace, member, flags: { ...FLAGS_OF_VERSION_1, ...workplace.flags } } };
}

export async function storeSession({ secrets, storage }: Stores, { token, viewer }: SignedIn): Promise<void> {
  if (token !== null) await secrets.set(TOKEN, token);
  await storage.set(VIEWER, JSON.stringify(viewer));
}

export async function eraseSession(device: Device): Promise<void> {
  await device.storage.remove(VIEWER);
  await device.secrets.remove(TOKEN);
  await eraseLoaded(device);
}

/** Erases all that was loaded. Queued writes and their photos stay until they are sent. */
export async function eraseLoaded({ storage, sharing, notifications }: Device): Promise<void> {
  await eraseSavedCaches(storage);
  await sharing.eraseCopies();
  await notifications?.clear();
}
