import type { Drops, KeptFile } from "@hr/client/device/device.ts";
import { keepFile } from "./files.ts";
import { keepPhoto } from "./photos.ts";

function keep(file: File): Promise<KeptFile> {
  return file.type.startsWith("image/") ? keepPhoto(file) : keepFile(file);
}

export const drops: Drops = {
  watch({ onHover, onDrop }) {
    const controller = new AbortController();

    function onFiles(type: "dragover" | "dragleave" | "drop", handle: (files: FileList) => void): void {
      const listener = (event: DragEvent): void => {
        if (!event.dataTransfer?.types.includes("Files")) return;
        // Otherwise the browser leaves the app to show the file.
        event.preventDefault();
        handle(event.dataTransfer.files);
      };
      window.addEventListener(type, listener, { signal: controller.signal });
    }

    onFiles("dragover", () => onHover(true));
    onFiles("dragleave", () => onHover(false));
    onFiles("drop", (files) => {
      onHover(false);
      onDrop(Promise.all([...files].map(keep)));
    });
    return () => controller.abort();
  },
};
