import { useEffect, useState, type ReactNode } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { SafeAreaView } from "react-native-safe-area-context";
import { useDevice } from "../../../../device/device-context.ts";
import { themedStyles } from "../../../../ui/theme.ts";
import { KioskScreen } from "./kiosk-screen.tsx";
import { PairingScreen } from "./pairing-screen.tsx";
import { readPairing, type Pairing } from "./pairing.ts";

/** Takes the place of the whole app. No link or address leads out of it. */
export default function KioskApp(): ReactNode {
  const device = useDevice();
  const styles = useStyles();
  const { showBoundary } = useErrorBoundary();
  const [pairing, setPairing] = useState<Pairing | null>();
  useEffect(() => void readPairing(device).then(setPairing, showBoundary), [device, showBoundary]);

  return (
    <SafeAreaView style={styles.page}>
      {pairing === null && <PairingScreen onPaired={setPairing} />}
      {pairing && <KioskScreen pairing={pairing} />}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colours) => ({ page: { flex: 1, backgroundColor: colours.ground } }));
