import type { Sharing } from "@hr/client/device/device.ts";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

// On Android the receiving app reads a file after the share sheet has closed, so it cannot be deleted then.
const folder = new Directory(Paths.cache, "offered");

/** Android's file addresses also refuse `^` and square brackets. */
const UNFIT_FOR_A_NAME = /[\\/:*?"<>|#%^[\]]/g;

function copyNamed(name: string): File {
  folder.create({ idempotent: true });
  return new File(folder, name.replace(UNFIT_FOR_A_NAME, "-"));
}

export const sharing: Sharing = {
  async offerFile(url, name) {
    const file = await File.downloadFileAsync(url, copyNamed(name), { idempotent: true });
    // A share sheet only passes a file on, and an approver has to read a receipt.
    if (file.extension.toLowerCase() === ".pdf" && (await file.canPreview())) await file.preview();
    else await shareAsync(file.uri);
  },
  async offerText(text, name) {
    const file = copyNamed(name);
    await file.write(text);
    await shareAsync(file.uri);
  },
  async copyText(message) {
    await Share.share({ message });
  },
  async eraseCopies() {
    if (folder.exists) folder.delete();
  },
};
