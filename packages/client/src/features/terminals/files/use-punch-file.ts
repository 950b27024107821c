import type { CalendarDate } from "@hr/rules/calendar/dates";
import { checkDate } from "@hr/rules/input/fields";
import { MAX_FILE_BYTES } from "@hr/rules/input/file-size";
import { Refusal } from "@hr/rules/refusals/refusal";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useApi } from "../../../api/api-context.ts";
import { useDevice } from "../../../device/device-context.ts";
import type { KeptFile } from "../../../device/device.ts";
import { useImportMutation } from "../../../imports/use-import-mutation.ts";
import { PREVIEW_PUNCH_FILE, type PunchFilePreview } from "./documents.ts";

interface Choices {
  /** Null lets the server find the one that fits. */
  layoutId: string | null;
  from: CalendarDate | null;
}

interface UploadedFile extends Choices {
  fileName: string;
  uploadId: string;
}

export interface PreviewedFile extends UploadedFile {
  preview: PunchFilePreview;
}

interface PunchFileFlow {
  file: PreviewedFile | null;
  failure: Error | null;
  busy: boolean;
  chooseFile: () => Promise<void>;
  /** Previews the file again, with these choices. */
  change: (choices: Partial<Choices>) => void;
}

export function usePunchFile(): PunchFileFlow {
  const api = useApi();
  const { files } = useDevice();
  const previewFile = useImportMutation(PREVIEW_PUNCH_FILE);
  const [file, setFile] = useState<PreviewedFile | null>(null);
  const step = useMutation({
    mutationFn: (work: () => Promise<PreviewedFile>) => work(),
    networkMode: "always",
    gcTime: 0,
  });

  // Only the latest step's result is taken, so a slow answer cannot replace a newer one.
  const run = (work: () => Promise<PreviewedFile>): void => step.mutate(work, { onSuccess: (next) => setFile(next) });

  async function check({ fileName, uploadId, layoutId, from }: UploadedFile): Promise<PreviewedFile> {
    const { preview } = await previewFile({ uploadId, layoutId, from });
    return { fileName, uploadId, layoutId: layoutId ?? preview.layoutId, from, preview };
  }

  async function upload(chosen: KeptFile): Promise<PreviewedFile> {
    if (chosen.bytes > MAX_FILE_BYTES) throw new Refusal("PUNCH_FILE_NEEDS_ZIP");
    return check({ fileName: chosen.name, uploadId: await api.upload(chosen), layoutId: null, from: null });
  }

  return {
    file,
    failure: step.error,
    busy: step.isPending,
    async chooseFile() {
      // A terminal's file has an ending of its own, such as .dat, which no media type covers.
      const [chosen] = await files.pick({ mediaTypes: ["*/*"], multiple: false });
      if (!chosen) return;
      setFile(null);
      run(() => upload(chosen).finally(() => files.remove(chosen)));
    },
    change(choices) {
      if (!file) return;
      const changed = { ...file, ...choices };
      setFile(changed);
      run(async () => {
        if (changed.from) checkDate(changed.from, "from");
        return check(changed);
      });
    },
  };
}
