import type { LucideIcon } from "lucide-react-native";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Paperclip from "lucide-react-native/icons/paperclip";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { useDevice } from "../../device/device-context.ts";
import type { KeptFile, Photos } from "../../device/device.ts";
import { useCommonText } from "../../text/common-text.ts";
import { Banner } from "../../ui/banner.tsx";
import { Icon } from "../../ui/icon.tsx";
import { Inline, Stack } from "../../ui/layout/stack.tsx";
import { TapArea } from "../../ui/tap-area.tsx";
import { Text } from "../../ui/text.tsx";
import { radius, space, themedStyles, useIsWide } from "../../ui/theme.ts";
import type { PressHandler } from "../../ui/use-press.ts";
import { RECEIPT_MEDIA_TYPES } from "./receipt.ts";
import { useReceiptsText } from "./text.ts";
import { useCamera } from "./use-camera.ts";
import { useDroppedFiles } from "./use-dropped-files.ts";

type OnFiles = (files: KeptFile[]) => Promise<void>;

/** A wide window that takes dropped files has no use for a camera button. */
export function useIsAtDesk(): boolean {
  const { drops } = useDevice();
  return useIsWide() && drops !== null;
}

/** The ways to add a receipt on this device. */
export function ReceiptSources({ takePhoto, onFiles }: { takePhoto: Photos["take"]; onFiles: OnFiles }): ReactNode {
  const t = useReceiptsText();
  const { photos, files } = useDevice();
  const isAtDesk = useIsAtDesk();
  const hovering = useDroppedFiles(onFiles);
  const camera = useCamera(takePhoto, onFiles);
  const pickFiles = async (): Promise<void> =>
    onFiles(await files.pick({ mediaTypes: RECEIPT_MEDIA_TYPES, multiple: true }));

  if (isAtDesk) {
    return (
      <Inline>
        <Source icon={Paperclip} label={t("chooseFiles")} hint={t("dropHere")} lit={hovering} onPress={pickFiles} />
      </Inline>
    );
  }
  return (
    <Stack gap="s">
      <Inline align="stretch">
        <Source icon={Camera} label={t("takePhoto")} onPress={camera.photograph} />
        <Source icon={Images} label={t("library")} onPress={async () => onFiles(await photos.pick())} />
        <Source icon={Paperclip} label={t("file")} lit={hovering} onPress={pickFiles} />
      </Inline>
      {camera.isDenied && <CameraDenied onFiles={onFiles} />}
    </Stack>
  );
}

export function CameraDenied({ onFiles }: { onFiles: OnFiles }): ReactNode {
  const t = useReceiptsText();
  const common = useCommonText();
  const { photos } = useDevice();
  const openSettings = { label: common("settings"), onPress: () => Linking.openSettings() };
  const openLibrary = { label: t("openLibrary"), onPress: async () => onFiles(await photos.pick()) };
  return <Banner tone="warning" message={t("cameraDenied")} action={openLibrary} otherAction={openSettings} />;
}

interface SourceProps {
  icon: LucideIcon;
  label: string;
  hint?: string;
  lit?: boolean;
  onPress: PressHandler;
}

function Source({ icon, label, hint, lit, onPress }: SourceProps): ReactNode {
  const styles = useStyles();
  return (
    <TapArea label={label} style={[styles.source, lit && styles.lit]} activeStyle={styles.lit} onPress={onPress}>
      <Icon icon={icon} colour="accent" size={22} />
      <Text variant="label" colour="accent" align="center">
        {label}
      </Text>
      {hint ? (
        <Text variant="small" colour="muted">
          {hint}
        </Text>
      ) : null}
    </TapArea>
  );
}

const useStyles = themedStyles((colours) => ({
  source: {
    flex: 1,
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.m,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colours.outline,
    borderRadius: radius.control,
  },
  lit: { borderColor: colours.accent, backgroundColor: colours.accentSoft },
}));
