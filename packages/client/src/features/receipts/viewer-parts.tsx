import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useRef, useState, type ComponentRef, type ReactNode } from "react";
import { Image, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCommonText } from "../../text/common-text.ts";
import { IconButton } from "../../ui/button.tsx";
import { Stack } from "../../ui/layout/stack.tsx";
import { Overlay } from "../../ui/overlays/overlay.tsx";
import { Text } from "../../ui/text.tsx";
import { space, themedStyles } from "../../ui/theme.ts";
import { useReceiptsText } from "./text.ts";

const MAX_ZOOM = 4;

interface FrameProps {
  title: string;
  zoom: number;
  onZoom: (zoom: number) => void;
  onClose: () => void;
  children: ReactNode;
}

/** Fills the screen, under a bar with the buttons that zoom. */
export function ViewerFrame({ title, zoom, onZoom, onClose, children }: FrameProps): ReactNode {
  const t = useReceiptsText();
  const common = useCommonText();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.bar}>
          <Stack grow>
            <Text variant="strong" role="heading">
              {title}
            </Text>
          </Stack>
          <IconButton icon={ZoomOut} label={t("zoomOut")} disabled={zoom === 1} onPress={() => onZoom(zoom - 1)} />
          <IconButton icon={ZoomIn} label={t("zoomIn")} disabled={zoom === MAX_ZOOM} onPress={() => onZoom(zoom + 1)} />
          <IconButton icon={X} label={common("close")} onPress={onClose} />
        </View>
        {children}
      </View>
    </Overlay>
  );
}

/** On iOS it also zooms by pinching. */
export function ZoomedPicture({ label, uri, zoom }: { label: string; uri: string; zoom: number }): ReactNode {
  const styles = useStyles();
  const sideways = useRef<ComponentRef<typeof ScrollView>>(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const centre = (width: number): void => sideways.current?.scrollTo({ x: (width - frame.width) / 2, animated: false });

  return (
    <ScrollView
      style={styles.frame}
      maximumZoomScale={MAX_ZOOM}
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
    >
      <ScrollView horizontal ref={sideways} onContentSizeChange={centre}>
        <Image
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={{ width: frame.width * zoom, height: frame.height * zoom }}
        />
      </ScrollView>
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  viewer: { flex: 1, backgroundColor: colours.surface },
  bar: { flexDirection: "row", alignItems: "center", padding: space.s, paddingLeft: space.l },
  frame: { flex: 1, backgroundColor: colours.ground },
}));
