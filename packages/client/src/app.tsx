import { lazy, useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { DeviceContext } from "./device/device-context.ts";
import type { Device } from "./device/device.ts";
import { createSession } from "./session/create-session.ts";
import { SetKioskModeContext, useKioskMode } from "./session/kiosk-mode.ts";
import { SessionContext, ViewerContext, WaitingLinkContext } from "./session/session-context.ts";
import { createWaitingLink } from "./session/waiting-link.ts";
import { Gate } from "./shell/gate.tsx";
import { ReleaseBanner } from "./shell/release-banner.tsx";
import { ScreenFrame } from "./shell/screen-frame.tsx";
import { slots } from "./shell/slots.ts";
import { useLifecycle } from "./shell/use-lifecycle.ts";
import { SlotsContext } from "./slots.ts";
import { chooseLocale, LocaleContext } from "./text/locale.ts";
import { ConfirmProvider } from "./ui/overlays/confirm.tsx";
import { Toasts } from "./ui/overlays/toasts.tsx";

const KioskApp = lazy(() => import("./features/terminals/kiosk/mode/kiosk-app.tsx"));

export function App({ device }: { device: Device }): ReactNode {
  const [waitingLink] = useState(() => createWaitingLink(device));
  const [session] = useState(() => createSession(device, waitingLink.keepLatest));
  const { status, signedIn } = useSyncExternalStore(session.subscribe, session.get);
  const viewer = signedIn?.viewer ?? null;
  const language = viewer?.workplace?.member.language;
  const locale = useMemo(() => chooseLocale(device.region.languageTag, language), [device, language]);
  const started = useLifecycle(device, session, waitingLink);
  const [isKiosk, setIsKiosk] = useKioskMode(device.storage);
  useEffect(() => device.page?.setLanguage(locale.language), [device, locale]);

  return (
    <DeviceContext value={device}>
      <SessionContext value={session}>
        <ViewerContext value={viewer}>
          <LocaleContext value={locale}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              {device.page && <ReleaseBanner releases={device.page.releases} />}
              <ConfirmProvider>
                <WaitingLinkContext value={waitingLink}>
                  <SlotsContext value={slots}>
                    <SetKioskModeContext value={setIsKiosk}>
                      {started && isKiosk === false && <Gate viewer={viewer} lapsed={status === "lapsed"} />}
                      {isKiosk && (
                        <ScreenFrame>
                          <KioskApp />
                        </ScreenFrame>
                      )}
                    </SetKioskModeContext>
                  </SlotsContext>
                </WaitingLinkContext>
              </ConfirmProvider>
              <Toasts />
            </SafeAreaProvider>
          </LocaleContext>
        </ViewerContext>
      </SessionContext>
    </DeviceContext>
  );
}
