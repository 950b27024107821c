import { useState, type ReactNode } from "react";
import { ViewerFrame, ZoomedPicture } from "./viewer-parts.tsx";

/** A photo on the whole screen. */
export function PhotoViewer({ title, uri, onClose }: { title: string; uri: string; onClose: () => void }): ReactNode {
  const [zoom, setZoom] = useState(1);
  return (
    <ViewerFrame title={title} zoom={zoom} onZoom={setZoom} onClose={onClose}>
      <ZoomedPicture label={title} uri={uri} zoom={zoom} />
    </ViewerFrame>
  );
}
