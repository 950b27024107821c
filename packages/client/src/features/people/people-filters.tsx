import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { useAddressText } from "../../navigation/use-address.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useCan } from "../../session/use-access.ts";
import { defineText } from "../../text/define-text.ts";
import { FilterChip } from "../../ui/fields/filter-chip.tsx";
import { Inline } from "../../ui/layout/stack.tsx";
import { useIsWide } from "../../ui/theme.ts";

const FILTER_CHOICES = graphql(`
  query PeopleFilterChoices {
    choices: peopleFilterChoices {
      sites {
        value: id
        label: name
      }
      departments
      managers {
        value: id
        label: name
      }
    }
  }
`);

const useText = defineText("peopleFilters", {
  siteId: { en: "Site", it: "Sede" },
  siteIdAll: { en: "All sites", it: "Tutte le sedi" },
  department: { en: "Department", it: "Reparto" },
  departmentAll: { en: "All departments", it: "Tutti i reparti" },
  managerId: { en: "Manager", it: "Responsabile" },
  managerIdAll: { en: "All managers", it: "Tutti i responsabili" },
});

const FILTERS = ["siteId", "department", "managerId"] as const;
type Filter = (typeof FILTERS)[number];

/** For a query's `$filter`: what the address says. */
export function usePeopleFilter(): Record<Filter, string | undefined> {
  const [siteId] = useAddressText("siteId");
  const [department] = useAddressText("department");
  const [managerId] = useAddressText("managerId");
  return { siteId, department, managerId };
}

interface Props {
  filters?: readonly Filter[];
  /** Otherwise a phone shows only those that are in force. */
  offeredOnPhone?: boolean;
}

/** A chip for each filter that has something to choose between, so a small company sees none. */
export function PeopleFilters({ filters = FILTERS, offeredOnPhone = false }: Props): ReactNode {
  const t = useText();
  const navigator = useNavigator();
  const inForce = usePeopleFilter();
  const offered = useIsWide() || offeredOnPhone;
  const enabled = useCan("reports.run") && (offered || filters.some((filter) => inForce[filter]));
  const {
    sites = [],
    departments = [],
    managers = [],
  } = useApiQuery(FILTER_CHOICES, {}, { enabled }).data?.choices ?? {};
  const options = {
    siteId: sites,
    department: departments.map((name) => ({ value: name, label: name })),
    managerId: managers,
  };

  const shown = filters.filter((filter) => inForce[filter] || (offered && options[filter].length > 1));
  if (shown.length === 0) return null;
  return (
    <Inline wrap>
      {shown.map((filter) => (
        <FilterChip
          key={filter}
          label={t(filter)}
          allLabel={t(`${filter}All`)}
          options={options[filter]}
          value={inForce[filter]}
          onChange={(value) => navigator.setParams({ [filter]: value })}
        />
      ))}
    </Inline>
  );
}
