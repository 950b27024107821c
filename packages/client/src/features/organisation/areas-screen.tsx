import { AREA_WORDS, AREAS, type Area } from "@hr/rules/organisation/areas";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { FormScreen } from "../../forms/form-frames.tsx";
import { useEditForm } from "../../forms/use-edit-form.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useSession } from "../../session/session-context.ts";
import { useLocale } from "../../text/locale.ts";
import { ChoiceRow } from "../../ui/fields/choice-row.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Loaded } from "../../ui/loaded.tsx";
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
  const { language } = useLocale();
  const session = useSession();
  const navigator = useNavigator();
  const chooseAreas = useApiMutation(CHOOSE_AREAS);
  const form = useEditForm({
    initial: { areas },
    async save(values, revision) {
      await chooseAreas(values, revision);
      await session.refresh();
      navigator.back();
    },
  });
  const isOn = (area: Area): boolean => form.values.areas.includes(area);

  function toggle(area: Area): void {
    form.set(
      "areas",
      AREAS.filter((each) => (each === area ? !isOn(each) : isOn(each))),
    );
  }

  return (
    <FormScreen form={form}>
      <Section footnote={t("areasHint")}>
        {AREAS.map((area) => (
          <ChoiceRow
            key={area}
            role="checkbox"
            title={AREA_WORDS[area].name[language]}
            subtitle={AREA_WORDS[area].hint[language]}
            checked={isOn(area)}
            onPress={() => toggle(area)}
          />
        ))}
      </Section>
    </FormScreen>
  );
}
