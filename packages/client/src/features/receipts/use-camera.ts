import { useState } from "react";
import type { KeptFile, Photos } from "../../device/device.ts";

interface Camera {
  isDenied: boolean;
  forgetDenial: () => void;
  photograph: () => Promise<void>;
}

export function useCamera(takePhoto: Photos["take"], onPhotos: (files: KeptFile[]) => Promise<void>): Camera {
  const [isDenied, setDenied] = useState(false);
  return {
    isDenied,
    forgetDenial: () => setDenied(false),
    async photograph() {
      const taken = await takePhoto();
      setDenied(taken === "denied");
      if (taken !== "denied") await onPhotos(taken);
    },
  };
}
