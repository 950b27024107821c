import Search from "lucide-react-native/icons/search";
import { lazy, Suspense, useEffect, useState, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import type { StyleProp, ViewStyle } from "react-native";
import { useDevice } from "../../device/device-context.ts";
import { Icon } from "../../ui/icon.tsx";
import { Stack } from "../../ui/layout/stack.tsx";
import { useShowFailure } from "../../ui/overlays/use-show-failure.ts";
import { TapArea } from "../../ui/tap-area.tsx";
import { Text } from "../../ui/text.tsx";
import { useFinderText } from "./text.ts";

const Finder = lazy(() => import("./finder.tsx"));

interface Props {
  style: StyleProp<ViewStyle>;
  onOpenPage: (name: string) => void;
}

/** The sidebar's way to the finder, which Ctrl-K opens too. */
export function FinderEntry({ style, onOpenPage }: Props): ReactNode {
  const t = useFinderText();
  const showFailure = useShowFailure();
  const { page } = useDevice();
  const [open, setOpen] = useState(false);
  useEffect(() => page?.findKey.watch(() => setOpen(true)), [page]);

  // In a browser the finder's code may fail to arrive.
  function closeWith(failure: unknown): void {
    setOpen(false);
    showFailure(failure);
  }

  return (
    <>
      <TapArea style={style} onPress={() => setOpen(true)}>
        <Icon icon={Search} size={18} />
        <Stack grow>
          <Text variant="small">{t("find")}</Text>
        </Stack>
        <Text variant="caption" colour="muted">
          {page?.findKey.name}
        </Text>
      </TapArea>
      {open && (
        <ErrorBoundary fallback={null} onError={closeWith}>
          <Suspense>
            <Finder onOpenPage={onOpenPage} onClose={() => setOpen(false)} />
          </Suspense>
        </ErrorBoundary>
      )}
    </>
  );
}
