import type { KeptFile, Photos } from "@hr/client/device/device.ts";
import { PHOTO_LONG_EDGE } from "@hr/rules/receipts/limits";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from "expo-image-picker";
import { PermissionsAndroid, Platform } from "react-native";
import { keepFile } from "./files.ts";

const ANDROID_9 = 28;

/** Writes an upright JPEG with no location to the cache folder, and gives its address. A small photo is not enlarged. */
async function compress(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: PHOTO_LONG_EDGE, maxHeight: PHOTO_LONG_EDGE });
  // Unless they are released, the context and the image hold the pixels until the next garbage collection.
  const image = await context.renderAsync().finally(() => context.release());
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 }).finally(() => image.release());
  return jpeg.uri;
}

/** A picture that this phone cannot read, such as HEIC on an old Android, goes to the server as it is. */
async function keepPhoto({ uri, mimeType = "image/jpeg" }: ImagePickerAsset): Promise<KeptFile> {
  const original = new File(uri);
  const compressed = await compress(uri).catch(() => null);
  if (compressed === null) return keepFile(uri, `photo${original.extension}`, mimeType);

  original.delete();
  return keepFile(compressed, "photo.jpg", "image/jpeg");
}

async function keepPhotos({ assets }: ImagePickerResult): Promise<KeptFile[]> {
  const kept: KeptFile[] = [];
  for (const asset of assets ?? []) kept.push(await keepPhoto(asset));
  return kept;
}

/** Up to Android 9 the camera also needs storage, and fails if that is denied. */
async function mayUseCamera(): Promise<boolean> {
  if (!(await requestCameraPermissionsAsync()).granted) return false;
  if (Platform.OS !== "android" || Platform.Version > ANDROID_9) return true;
  return (await PermissionsAndroid.request("android.permission.WRITE_EXTERNAL_STORAGE")) === "granted";
}

export const photos: Photos = {
  take: async () => ((await mayUseCamera()) ? keepPhotos(await launchCameraAsync({ mediaTypes: "images" })) : "denied"),
  // The system's own picker needs no permission.
  pick: async () => keepPhotos(await launchImageLibraryAsync({ mediaTypes: "images", allowsMultipleSelection: true })),
  async recover() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? keepPhotos(result) : [];
  },
};
