import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useDevice } from "../../device/device-context.ts";
import type { KeptFile } from "../../device/device.ts";
import { useShowFailure } from "../../ui/overlays/use-show-failure.ts";

/** Takes the files that are dropped while this screen is in front. Tells whether some are held over it. */
export function useDroppedFiles(onFiles: (files: KeptFile[]) => Promise<void>): boolean {
  const { drops } = useDevice();
  const isFocused = useIsFocused();
  const showFailure = useShowFailure();
  const [hovering, setHovering] = useState(false);

  const take = useEffectEvent((files: Promise<KeptFile[]>) => {
    files.then(onFiles).catch(showFailure);
  });
  useEffect(
    () => (isFocused ? drops?.watch({ onHover: setHovering, onDrop: (files) => take(files) }) : undefined),
    [drops, isFocused],
  );
  return hovering;
}
