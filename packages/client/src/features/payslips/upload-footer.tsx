import { useState, type ReactNode } from "react";
import { useApi } from "../../api/api-context.ts";
import { useDevice } from "../../device/device-context.ts";
import type { KeptFile } from "../../device/device.ts";
import { AddFooter } from "../../ui/add-footer.tsx";
import { Banner } from "../../ui/banner.tsx";
import { showToast } from "../../ui/overlays/toasts.tsx";
import { useDroppedFiles } from "../receipts/use-dropped-files.ts";
import { usePayslipsText } from "./text.ts";
import { UploadSheet, type Upload } from "./upload-sheet.tsx";

export function UploadFooter(): ReactNode {
  const t = usePayslipsText();
  const api = useApi();
  const { files } = useDevice();
  const [upload, setUpload] = useState<Upload | null>(null);
  const hovering = useDroppedFiles(take);

  async function take(chosen: KeptFile[]): Promise<void> {
    const [file, second] = chosen;
    try {
      if (second) showToast(t("oneAtATime"));
      else if (file) setUpload({ uploadId: await api.upload(file), fileName: file.name });
    } finally {
      await Promise.all(chosen.map(files.remove));
    }
  }

  async function pick(): Promise<void> {
    await take(await files.pick({ mediaTypes: ["application/pdf"], multiple: false }));
  }

  return (
    <>
      {hovering && <Banner message={t("dropHere")} />}
      <AddFooter label={t("upload")} onPress={pick} />
      {upload && <UploadSheet key={upload.uploadId} upload={upload} onClose={() => setUpload(null)} />}
    </>
  );
}
