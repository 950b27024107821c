import { lazy, Suspense, type ReactNode } from "react";
import { useWorkplace } from "../../session/session-context.ts";
import { Avatar } from "../../ui/avatar.tsx";

const LogoPicture = lazy(() => import("../../features/organisation/logo/logo-picture.tsx"));

/** Heads the menu, beside the names of the member and their organisation. */
export function LogoOrAvatar(): ReactNode {
  const { member, logoId } = useWorkplace();
  if (!logoId) return <Avatar name={member.name} />;
  return (
    <Suspense>
      <LogoPicture id={logoId} maxWidth={72} maxHeight={32} />
    </Suspense>
  );
}
