import type { Sharing } from "@hr/client/device/device.ts";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const sharing: Sharing = {
  async offerFile(url, name) {
    const target = new File(Paths.cache, name.replace(/[\\/:*?"<>|#%]/g, "-"));
    const file = await File.downloadFileAsync(url, target, { idempotent: true });
    await shareAsync(file.uri);
  },
};
