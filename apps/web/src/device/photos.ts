import type { KeptFile, Photos } from "@hr/client/device/device.ts";
import { PHOTO_LONG_EDGE } from "@hr/rules/receipts/limits";
import { chooseFiles, keepFile } from "./files.ts";

async function compress(photo: File): Promise<File> {
  const image = await createImageBitmap(photo);
  const scale = Math.min(1, PHOTO_LONG_EDGE / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.round(image.width * scale), Math.round(image.height * scale));
  const context = canvas.getContext("2d");
  if (!context) return photo;
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return new File([await canvas.convertToBlob({ type: "image/jpeg", quality: 0.8 })], "photo.jpg", {
    type: "image/jpeg",
  });
}

/** A picture that this browser cannot draw, such as HEIC, goes to the server as it is. */
export async function keepPhoto(photo: File): Promise<KeptFile> {
  return keepFile(await compress(photo).catch(() => photo));
}

export const photos: Photos = {
  take: async () =>
    Promise.all((await chooseFiles({ accept: "image/*", multiple: false, capture: "environment" })).map(keepPhoto)),
  pick: async () => Promise.all((await chooseFiles({ accept: "image/*,.heic", multiple: true })).map(keepPhoto)),
  recover: async () => [],
};
