import { readServerAddress } from "@hr/rules/accounts/server-address";
import Server from "lucide-react-native/icons/server";
import { useContext, useState, type ReactNode } from "react";
import { useDevice } from "../../device/device-context.ts";
import { FormSheet } from "../../forms/form-frames.tsx";
import { useForm } from "../../forms/use-form.ts";
import { ServerChoiceContext, type ServerChoice } from "../../session/session-context.ts";
import { Button } from "../../ui/button.tsx";
import { useAccountsText } from "./text.ts";

/** Shows where a sign-in will go, and lets a company that hosts its own server change that. */
export function ServerButton(): ReactNode {
  const t = useAccountsText();
  const choice = useContext(ServerChoiceContext);
  const { serverUrl } = useDevice().installation;
  const [choosing, setChoosing] = useState(false);
  if (!choice) return null;

  const ownServer = serverUrl === choice.defaultUrl ? "" : serverUrl.replace("https://", "");
  return (
    <>
      <Button kind="plain" icon={Server} label={ownServer || t("ownServer")} onPress={() => setChoosing(true)} />
      {choosing && <ServerSheet choice={choice} ownServer={ownServer} onClose={() => setChoosing(false)} />}
    </>
  );
}

interface SheetProps {
  choice: ServerChoice;
  ownServer: string;
  onClose: () => void;
}

function ServerSheet({ choice, ownServer, onClose }: SheetProps): ReactNode {
  const t = useAccountsText();
  const connect = (serverUrl: string): Promise<void> => choice.choose(serverUrl).then(onClose);
  const form = useForm({ initial: { address: ownServer }, save: ({ address }) => connect(readServerAddress(address)) });
  const backToDefault = (
    <Button kind="secondary" label={t("defaultServer")} onPress={() => connect(choice.defaultUrl)} />
  );

  return (
    <FormSheet
      form={form}
      title={t("server")}
      action={t("connect")}
      otherActions={ownServer !== "" && backToDefault}
      onClose={onClose}
    >
      <form.Field name="address">
        {(field) => (
          <field.Text
            kind="url"
            label={t("serverAddress")}
            hint={t("serverHint")}
            placeholder="hr.example.com"
            onSubmit={form.submit}
          />
        )}
      </form.Field>
    </FormSheet>
  );
}
