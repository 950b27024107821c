import { requestIdOf } from "@hr/rules/request-id";
import Download from "lucide-react-native/icons/download";
import { useState, type ReactNode } from "react";
import { useApi } from "../api/api-context.ts";
import { graphql } from "../api/graphql.ts";
import { Outage } from "../api/outage.ts";
import { useDownload, type ServerFile } from "../api/use-download.ts";
import { useCommonText } from "../text/common-text.ts";
import { Button, type ButtonProps } from "./button.tsx";

const FIRST_WAIT_MS = 25;
const LONGEST_WAIT_MS = 1000;
const MAX_LOOKS = 600;

const EXPORT = graphql(`
  query Export($id: Id!) {
    export(id: $id) {
      status
      progress
      file {
        name
        link
      }
    }
  }
`);

interface Props extends Pick<ButtonProps, "label" | "kind" | "disabled"> {
  /** Starts the export on the server, and gives its id. */
  start: () => Promise<string>;
}

/** Starts an export, shows its progress, and hands over the file. */
export function ExportButton({ label, start, ...button }: Props): ReactNode {
  const t = useCommonText();
  const api = useApi();
  const download = useDownload();
  const [progress, setProgress] = useState<number | null>(null);

  async function waitForFile(id: string): Promise<ServerFile> {
    for (let looks = 1; looks <= MAX_LOOKS; looks++) {
      await new Promise((resolve) => setTimeout(resolve, Math.min(LONGEST_WAIT_MS, looks * FIRST_WAIT_MS)));
      const job = (await api.request(EXPORT, { id })).export;
      if (job.file) return job.file;
      if (job.status === "failed") throw new Outage("fault", { requestId: requestIdOf(id) });
      setProgress(job.progress);
    }
    throw new Outage("fault");
  }

  async function exportFile(): Promise<void> {
    const file = await waitForFile(await start()).finally(() => setProgress(null));
    await download(file);
  }

  const shown = progress === null ? label : t("preparing", { percent: Math.round(progress * 100) });
  return <Button {...button} icon={Download} label={shown} onPress={exportFile} />;
}
