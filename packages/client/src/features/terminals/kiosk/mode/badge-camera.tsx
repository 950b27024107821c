import { isBadgeCode } from "@hr/rules/terminals/kiosk/credentials";
import CameraOff from "lucide-react-native/icons/camera-off";
import { Suspense, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useDevice } from "../../../../device/device-context.ts";
import { useCommonText } from "../../../../text/common-text.ts";
import { EmptyState } from "../../../../ui/empty-state.tsx";
import { radius, themedStyles } from "../../../../ui/theme.ts";
import { useKioskText } from "./text.ts";

export function BadgeCamera({ onRead }: { onRead: (code: string) => void }): ReactNode {
  const t = useKioskText();
  const common = useCommonText();
  const styles = useStyles();
  const { QrScanner } = useDevice();
  const [isAvailable, setIsAvailable] = useState(true);

  // The code on a poster or a parcel must not interrupt anyone.
  function readIfBadge(text: string): void {
    if (isBadgeCode(text)) onRead(text);
  }

  return (
    <View style={[styles.frame, !isAvailable && styles.roomForWords]}>
      {isAvailable ? (
        <Suspense>
          <QrScanner onRead={readIfBadge} onUnavailable={() => setIsAvailable(false)} />
        </Suspense>
      ) : (
        <EmptyState
          icon={CameraOff}
          title={t("noCamera")}
          action={{ label: common("tryAgain"), onPress: () => setIsAvailable(true) }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    flex: 1,
    minHeight: 80,
    justifyContent: "center",
    borderRadius: radius.group,
    overflow: "hidden",
    backgroundColor: colours.mutedSoft,
  },
  roomForWords: { minHeight: 220 },
}));
