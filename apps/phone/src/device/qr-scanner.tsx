import type { QrScannerProps } from "@hr/client/device/device.ts";
import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";

export function QrScanner({ onRead, onUnavailable }: QrScannerProps): ReactNode {
  const [permission] = useCameraPermissions({ request: true });
  const isDenied = permission?.granted === false;
  useEffect(() => (isDenied ? onUnavailable() : undefined), [isDenied, onUnavailable]);

  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="front"
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onRead(data)}
      onMountError={onUnavailable}
    />
  );
}
