import { existsSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { parseSettings } from "../settings.ts";
import { exitWithReason, StartupError } from "../startup-error.ts";
import { moveFolder, type MoveReport } from "./move-folder.ts";
import { openBucket } from "./s3/open-bucket.ts";
import { bucketOf, fileSettings } from "./settings.ts";

const USAGE = "Usage: npm run files:move -- <folder> [--delete]";
const FILES_PER_LINE = 1000;

function readArguments(): { folder: string; deleteOriginals: boolean } {
  const { positionals, values } = parseArgs({ strict: false });
  const { delete: deleteOriginals, ...unknown } = values;
  const [folder, ...more] = positionals;
  if (!folder || more.length > 0 || Object.keys(unknown).length > 0) throw new StartupError(USAGE);
  if (!existsSync(join(folder, "org"))) {
    throw new StartupError(`${folder} has no folder "org" that this user can read: name what FILES_FOLDER named.`);
  }
  return { folder, deleteOriginals: deleteOriginals === true };
}

function printProgress({ total, copied, alreadyThere, gone, failures }: MoveReport): void {
  const done = copied + alreadyThere + gone + failures.length;
  if (done % FILES_PER_LINE === 0) console.log(`${done} of ${total}…`);
}

async function main(): Promise<void> {
  const { folder, deleteOriginals } = readArguments();
  const bucket = await openBucket(bucketOf(parseSettings(fileSettings, process.env)));

  const report = await moveFolder(folder, bucket, { deleteOriginals, onProgress: printProgress });

  console.log(`Files: ${report.total - report.gone}. Copied: ${report.copied}. Already there: ${report.alreadyThere}.`);
  for (const { key, reason } of report.failures) console.error(`${key}: ${reason}`);
  if (report.failures.length > 0) throw new StartupError("The move is not complete. Fix the cause, and run it again.");
  console.log("Every file is in the bucket, and matches its original.");
}

await main().catch(exitWithReason);
