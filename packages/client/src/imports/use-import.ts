import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useApi } from "../api/api-context.ts";
import { useDevice } from "../device/device-context.ts";
import type { KeptFile } from "../device/device.ts";
import type { ImportInput, ImportReport } from "./report.ts";

// Windows and Android each have a name of their own for CSV.
const MEDIA_TYPES = [
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  "text/csv",
  "application/vnd.ms-excel",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
];

/** The feature's mutation, which gives its report the alias `report`. */
export type SendImport = (variables: { input: ImportInput }) => Promise<{ report: ImportReport }>;

export type Answers = Omit<ImportInput, "uploadId" | "apply">;

/** A file on the server, what the person has said about it, and what the server made of both. */
export interface CheckedFile {
  name: string;
  input: ImportInput;
  report: ImportReport;
}

interface ImportFlow {
  file: CheckedFile | null;
  failure: Error | null;
  busy: boolean;
  chooseFile: () => Promise<void>;
  /** Checks the file again, with these answers added. */
  answer: (answers: Answers) => void;
  apply: () => void;
}

export function useImport(send: SendImport, mediaTypes = MEDIA_TYPES): ImportFlow {
  const api = useApi();
  const { files } = useDevice();
  const [file, setFile] = useState<CheckedFile | null>(null);
  const step = useMutation({
    mutationFn: (work: () => Promise<CheckedFile>) => work(),
    networkMode: "always",
    gcTime: 0,
  });

  // Only the latest step's result is taken, so a slow answer cannot replace a newer one.
  const run = (work: () => Promise<CheckedFile>): void =>
    step.mutate(work, { onSuccess: (checked) => setFile(checked) });

  async function check(name: string, input: ImportInput): Promise<CheckedFile> {
    return { name, input, report: (await send({ input })).report };
  }

  async function upload(chosen: KeptFile): Promise<CheckedFile> {
    const uploadId = await api.upload(chosen).finally(() => files.remove(chosen));
    return check(chosen.name, { uploadId, apply: false });
  }

  function resend(changes: Answers & { apply: boolean }): void {
    if (!file) return;
    const input = { ...file.input, ...changes };
    setFile({ ...file, input });
    run(() => check(file.name, input));
  }

  return {
    file,
    failure: step.error,
    busy: step.isPending,
    async chooseFile() {
      const [chosen] = await files.pick({ mediaTypes, multiple: false });
      if (!chosen) return;
      setFile(null);
      run(() => upload(chosen));
    },
    answer: (answers) => resend({ ...answers, apply: false }),
    apply: () => resend({ apply: true }),
  };
}
