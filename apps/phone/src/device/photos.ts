import type { KeptFile, Photos } from "@hr/client/device/device.ts";
import { PHOTO_LONG_EDGE } from "@hr/rules/receipts/photo-size";
import { File } from "expo-file-system";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from "expo-image-picker";
import { PermissionsAndroid, Platform } from "react-native";
import { Image } from "react-native-compressor";
import { keepFile } from "./files.ts";

const ANDROID_9 = 28;

async function keepPhoto({ uri, mimeType = "image/jpeg" }: ImagePickerAsset): Promise<KeptFile> {
  const original = new File(uri);
  // The "manual" method would also enlarge a small photo.
  const compressed = await Image.compress(uri, {
    compressionMethod: "auto",
    maxWidth: PHOTO_LONG_EDGE,
    maxHeight: PHOTO_LONG_EDGE,
    quality: 0.8,
    output: "jpg",
  });

  // When a JPEG would be larger, the compressor hands back the original, whatever its format.
  if (new File(compressed).name === original.name) return keepFile(uri, `photo${original.extension}`, mimeType);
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
