import type { QrScannerProps } from "@hr/client/device/device.ts";
import decodeQR from "qr/decode.js";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";

/** Between two looks, so that a slow tablet still answers taps. */
const PAUSE_MS = 150;
const CAMERA = { video: { facingMode: "user", width: 640, height: 480 } };

/** Mirrored, so that a badge moves the way the hand does. */
const PREVIEW = { position: "absolute", width: "100%", height: "100%", objectFit: "cover", scale: "-1 1" } as const;

function codeInView(video: HTMLVideoElement, canvas: HTMLCanvasElement): string | null {
  const { videoWidth: width, videoHeight: height } = video;
  const drawing = canvas.getContext("2d", { willReadFrequently: true });
  if (!drawing || width === 0) return null;

  Object.assign(canvas, { width, height });
  drawing.drawImage(video, 0, 0);
  try {
    return decodeQR(drawing.getImageData(0, 0, width, height));
  } catch {
    // It throws for a picture with no code in it.
    return null;
  }
}

export default function QrScanner({ onRead, onUnavailable }: QrScannerProps): ReactNode {
  const preview = useRef<HTMLVideoElement>(null);
  const read = useEffectEvent(onRead);
  const giveUp = useEffectEvent(onUnavailable);

  useEffect(() => {
    const video = preview.current;
    if (!video) return undefined;

    async function openCamera(shownIn: HTMLVideoElement): Promise<MediaStreamTrack[]> {
      const stream = await navigator.mediaDevices.getUserMedia(CAMERA);
      shownIn.srcObject = stream;
      for (const track of stream.getTracks()) track.addEventListener("ended", () => giveUp());
      return stream.getTracks();
    }

    const opening = openCamera(video).catch(() => giveUp());
    const canvas = document.createElement("canvas");
    const look = (): void => {
      const code = codeInView(video, canvas);
      if (code !== null) read(code);
      timer = setTimeout(look, PAUSE_MS);
    };
    let timer = setTimeout(look, PAUSE_MS);

    return () => {
      clearTimeout(timer);
      void opening.then((tracks) => tracks?.forEach((track) => track.stop()));
    };
  }, []);

  return <video ref={preview} aria-hidden autoPlay muted playsInline style={PREVIEW} />;
}
