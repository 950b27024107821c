import { HeaderHeightContext } from "@react-navigation/elements";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { Suspense, useContext, type ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { KeyboardAvoidingView } from "react-native";
import { useDevice } from "../device/device-context.ts";
import { useFailureText } from "../refusals/use-failure-text.ts";
import { useCommonText } from "../text/common-text.ts";
import { EmptyState } from "../ui/empty-state.tsx";
import { useBottomInset } from "../ui/layout/screen.tsx";
import { Spinner } from "../ui/loaded.tsx";

/** Around every screen: keeps it above the keyboard, waits for its code, and contains its faults. */
export function ScreenFrame({ above, children }: { above?: ReactNode; children: ReactNode }): ReactNode {
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  // The keyboard covers the home bar, so it may cover the room left for it too.
  const offset = headerHeight - useBottomInset();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offset} style={{ flex: 1 }}>
      {above}
      <ErrorBoundary FallbackComponent={Fault}>
        <Suspense fallback={<Spinner />}>{children}</Suspense>
      </ErrorBoundary>
    </KeyboardAvoidingView>
  );
}

function Fault({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const t = useCommonText();
  const failureText = useFailureText();
  // In a browser the screen's code may have failed to arrive, and React never asks for it twice.
  const tryAgain = useDevice().page?.releases.reload ?? resetErrorBoundary;
  return (
    <EmptyState icon={CircleAlert} title={failureText(error)} action={{ label: t("tryAgain"), onPress: tryAgain }} />
  );
}
