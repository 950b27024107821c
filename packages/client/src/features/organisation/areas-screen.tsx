import type { Area } from "@hr/rules/organisation/areas";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { FormScreen } from "../../forms/form-frames.tsx";
import { useEditForm } from "../../forms/use-edit-form.ts";
import { NOT_SAVED } from "../../forms/use-form.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useSession } from "../../session/session-context.ts";
import { Loaded } from "../../ui/loaded.tsx";
import { useConfirm } from "../../ui/overlays/confirm.tsx";
import { AreaChoices } from "./area-choices.tsx";
import { useOrganisationText } from "./text.ts";

const AREAS_IN_USE = graphql(`
  query AreasInUse {
    viewer {
      workplace {
        flags {
          areas
        }
      }
    }
  }
`);

const CHOOSE_AREAS = graphql(`
  mutation ChooseAreas($areas: [Area!]!) {
    chooseAreas(areas: $areas)
  }
`);

export default function AreasScreen(): ReactNode {
  const query = useApiQuery(AREAS_IN_USE, {}, { fresh: true });
  return <Loaded query={query}>{({ viewer }) => <AreasForm areas={viewer.workplace?.flags.areas ?? []} />}</Loaded>;
}

function AreasForm({ areas }: { areas: Area[] }): ReactNode {
  const t = useOrganisationText();
  const confirm = useConfirm();
  const session = useSession();
  const navigator = useNavigator();
  const chooseAreas = useApiMutation(CHOOSE_AREAS);
  const form = useEditForm({
    initial: { areas },
    async save(values, revision) {
      if (!(await confirmClocking(values.areas))) return NOT_SAVED;
      await chooseAreas(values, revision);
      await session.refresh();
      return navigator.back();
    },
  });

  /** Clocking is the one area that changes what payroll gets. */
  async function confirmClocking(chosen: Area[]): Promise<boolean> {
    if (chosen.includes("clocking") === areas.includes("clocking")) return true;
    const change = chosen.includes("clocking") ? "startClocking" : "stopClocking";
    return confirm({ title: t(`${change}Title`), message: t(`${change}Message`), action: t(change) });
  }

  return (
    <FormScreen form={form}>
      <AreaChoices
        footnote={t("areasHint")}
        areas={form.values.areas}
        onChange={(chosen) => form.set("areas", chosen)}
      />
    </FormScreen>
  );
}
