import type { Sharing } from "@hr/client/device/device.ts";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

// On Android the receiving app reads a file after the share sheet has closed, so it cannot be deleted then.
const folder = new Directory(Paths.cache, "offered");

export const sharing: Sharing = {
  async offerFile(url, name) {
    folder.create({ idempotent: true });
    const target = new File(folder, name.replace(/[\\/:*?"<>|#%]/g, "-"));
    const file = await File.downloadFileAsync(url, target, { idempotent: true });
    await shareAsync(file.uri);
  },
  async eraseCopies() {
    if (folder.exists) folder.delete();
  },
};
