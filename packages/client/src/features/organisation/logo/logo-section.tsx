import type { ReactNode } from "react";
import { useApi } from "../../../api/api-context.ts";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useDevice } from "../../../device/device-context.ts";
import { useSession, useWorkplace } from "../../../session/session-context.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { defineText } from "../../../text/define-text.ts";
import { Button } from "../../../ui/button.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import LogoPicture from "./logo-picture.tsx";

const SET_LOGO = graphql(`
  mutation SetLogo($uploadId: Id!) {
    setLogo(uploadId: $uploadId)
  }
`);

const REMOVE_LOGO = graphql(`
  mutation RemoveLogo {
    removeLogo
  }
`);

const MEDIA_TYPES = ["image/png", "image/jpeg", "image/webp"];

const useText = defineText("organisationLogo", {
  title: { en: "Logo", it: "Logo" },
  hint: {
    en: "It appears at once, in the app's menu and on every PDF.",
    it: "Compare subito, nel menu dell'app e su ogni PDF.",
  },
  choose: { en: "Choose a picture", it: "Scegli un'immagine" },
});

export function LogoSection(): ReactNode {
  const t = useText();
  const common = useCommonText();
  const api = useApi();
  const session = useSession();
  const { files } = useDevice();
  const { logoId } = useWorkplace();
  const setLogo = useApiMutation(SET_LOGO);
  const removeLogo = useApiMutation(REMOVE_LOGO);

  async function choose(): Promise<void> {
    const [file] = await files.pick({ mediaTypes: MEDIA_TYPES, multiple: false });
    if (!file) return;
    const uploadId = await api.upload(file).finally(() => files.remove(file));
    await setLogo({ uploadId });
    await session.refresh();
  }

  return (
    <Section padded title={t("title")} footnote={t("hint")}>
      <Inline gap="m" wrap>
        {logoId ? <LogoPicture id={logoId} maxWidth={168} maxHeight={48} /> : null}
        <Button kind="secondary" label={t("choose")} onPress={choose} />
        {logoId ? (
          <Button kind="plain" label={common("remove")} onPress={() => removeLogo({}).then(session.refresh)} />
        ) : null}
      </Inline>
    </Section>
  );
}
