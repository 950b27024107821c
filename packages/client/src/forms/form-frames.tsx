import type { ReactNode } from "react";
import { useFailureText } from "../refusals/use-failure-text.ts";
import { useCommonText } from "../text/common-text.ts";
import { Banner } from "../ui/banner.tsx";
import { Button } from "../ui/button.tsx";
import { Actions, Screen } from "../ui/layout/screen.tsx";
import { Sheet } from "../ui/overlays/sheet.tsx";
import { useAnnouncement } from "../ui/use-announcement.ts";
import { FailureContext } from "./bound-fields.tsx";
import type { FormStatus } from "./use-form.ts";
import { useLeaveGuard } from "./use-leave-guard.ts";

interface Props {
  form: FormStatus;
  /** The main button's label, if not "Save". */
  action?: string;
  destructive?: boolean;
  /** More buttons, before the main one. */
  otherActions?: ReactNode;
  children: ReactNode;
}

/** The form's failure. For one beside a field, which may be out of view, it only points there. */
export function FormFailure({ form }: { form: FormStatus }): ReactNode {
  const t = useCommonText();
  const failureText = useFailureText();
  const message = form.failure === null || form.failureHasField ? undefined : failureText(form.failure);
  useAnnouncement(message);
  if (form.failure === null) return null;
  return <Banner tone="bad" message={message ?? t("checkField")} />;
}

function FormFooter({ form, action, destructive, otherActions }: Omit<Props, "children">): ReactNode {
  const t = useCommonText();
  return (
    <>
      <FormFailure form={form} />
      <Actions>
        {otherActions}
        <Button
          kind={destructive ? "danger" : "primary"}
          label={action ?? t("save")}
          busy={form.busy}
          onPress={form.submit}
        />
      </Actions>
    </>
  );
}

/** A form that fills a screen. Leaving it with unsaved changes asks first. */
export function FormScreen({ children, ...footer }: Props): ReactNode {
  const { form } = footer;
  useLeaveGuard(form);
  return (
    <Screen footer={<FormFooter {...footer} />}>
      <FailureContext value={form.failure}>{children}</FailureContext>
    </Screen>
  );
}

/** A form of a few fields, over the screen that it belongs to. Closing it with unsaved changes asks first. */
export function FormSheet({
  title,
  onClose,
  children,
  ...footer
}: Props & { title: string; onClose: () => void }): ReactNode {
  const { form } = footer;
  const askThen = useLeaveGuard(form);
  return (
    <Sheet title={title} onClose={() => askThen(onClose)} footer={<FormFooter {...footer} />}>
      <FailureContext value={form.failure}>{children}</FailureContext>
    </Sheet>
  );
}
