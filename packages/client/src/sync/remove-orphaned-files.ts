import { z } from "zod";
import type { Device } from "../device/device.ts";

const KEY = "stray-files";
const DAY_MS = 24 * 60 * 60 * 1000;

const look = z.object({ at: z.number(), orphans: z.array(z.string()) });

type Disk = Pick<Device, "storage" | "files">;

/** An extension comes from a file's own name, which JSON and the file system may each spell in their own way. */
function withoutExtension(key: string): string {
  return key.replace(/\..*/s, "");
}

/** Searches the records' text, so that a write which this release cannot read keeps its photo too. */
async function findOrphans({ storage, files }: Disk): Promise<string[]> {
  let orphans = await files.keys();
  for (const recordKey of await storage.keys("")) {
    if (orphans.length === 0) break;
    const record = recordKey === KEY ? null : await storage.get(recordKey);
    orphans = orphans.filter((key) => !record?.includes(withoutExtension(key)));
  }
  return orphans;
}

/**
 * An app that is killed between keeping a file and queueing it leaves that file behind. It goes once two looks, a day
 * apart, have found no record that names it: at the first, another tab may be about to queue it.
 * All servers share the files, so this needs the device itself, and not its view of one server.
 */
export async function removeOrphanedFiles(disk: Disk): Promise<void> {
  const stored = await disk.storage.get(KEY);
  const last = stored === null ? { at: 0, orphans: [] } : look.parse(JSON.parse(stored));
  if (Date.now() - last.at < DAY_MS) return;

  const orphans = await findOrphans(disk);
  const seenTwice = last.orphans.filter((key) => orphans.includes(key));
  for (const key of seenTwice) await disk.files.remove({ key });
  await disk.storage.set(KEY, JSON.stringify({ at: Date.now(), orphans }));
}
