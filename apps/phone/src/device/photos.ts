import type { KeptFile, Photos } from "@hr/client/device/device.ts";
import { PHOTO_LONG_EDGE } from "@hr/rules/receipts/photo-size";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from "expo-image-picker";
import { Image } from "react-native-compressor";
import { keepFile } from "./files.ts";

async function keepPhotos({ assets }: ImagePickerResult): Promise<KeptFile[]> {
  const kept: KeptFile[] = [];
  for (const { uri } of assets ?? []) {
    // The "manual" method would also enlarge a small photo.
    const compressed = await Image.compress(uri, {
      compressionMethod: "auto",
      maxWidth: PHOTO_LONG_EDGE,
      maxHeight: PHOTO_LONG_EDGE,
      quality: 0.8,
      output: "jpg",
    });
    kept.push(await keepFile(compressed, "photo.jpg", "image/jpeg"));
  }
  return kept;
}

export const photos: Photos = {
  async take() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? keepPhotos(await launchCameraAsync({ mediaTypes: "images" })) : "denied";
  },
  // The system's own picker needs no permission.
  pick: async () => keepPhotos(await launchImageLibraryAsync({ mediaTypes: "images", allowsMultipleSelection: true })),
  async recover() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? keepPhotos(result) : [];
  },
};
