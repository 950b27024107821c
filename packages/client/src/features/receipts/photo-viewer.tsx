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

/** A photo on the whole screen. It zooms by its buttons, and on iOS also by pinching. */
export function PhotoViewer({ title, uri, onClose }: { title: string; uri: string; onClose: () => void }): ReactNode {
  const t = useReceiptsText();
  const common = useCommonText();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideways = useRef<ComponentRef<typeof ScrollView>>(null);
  const [zoom, setZoom] = useState(1);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const centre = (width: number): void => sideways.current?.scrollTo({ x: (width - frame.width) / 2, animated: false });

  return (
    <Overlay title={title} onClose={onClose}>
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.bar}>
          <Stack grow>
            <Text variant="strong" role="heading">
              {title}
            </Text>
          </Stack>
          <IconButton icon={ZoomOut} label={t("zoomOut")} disabled={zoom === 1} onPress={() => setZoom(zoom - 1)} />
          <IconButton
            icon={ZoomIn}
            label={t("zoomIn")}
            disabled={zoom === MAX_ZOOM}
            onPress={() => setZoom(zoom + 1)}
          />
          <IconButton icon={X} label={common("close")} onPress={onClose} />
        </View>
        <ScrollView
          style={styles.frame}
          maximumZoomScale={MAX_ZOOM}
          onLayout={(event) => setFrame(event.nativeEvent.layout)}
        >
          <ScrollView horizontal ref={sideways} onContentSizeChange={centre}>
            <Image
              aria-label={title}
              source={{ uri }}
              resizeMode="contain"
              style={{ width: frame.width * zoom, height: frame.height * zoom }}
            />
          </ScrollView>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  viewer: { flex: 1, backgroundColor: colours.surface },
  bar: { flexDirection: "row", alignItems: "center", padding: space.s, paddingLeft: space.l },
  frame: { flex: 1, backgroundColor: colours.ground },
}));
