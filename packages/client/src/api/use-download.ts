import { useDevice } from "../device/device-context.ts";
import { useApi } from "./api-context.ts";

/** A file that the server has ready. */
export interface ServerFile {
  name: string;
  link: string;
}

/** A browser downloads the file, and a phone opens its share sheet. */
export function useDownload(): (file: ServerFile) => Promise<void> {
  const api = useApi();
  const { sharing } = useDevice();
  return async ({ name, link }) => {
    await api.checkDownload(link);
    await sharing.offerFile(api.urlOf(link), name);
  };
}
