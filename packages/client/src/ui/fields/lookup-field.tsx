import { useQuery } from "@tanstack/react-query";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import { useApi } from "../../api/api-context.ts";
import type { Api } from "../../api/create-api.ts";
import { keepingTime } from "../../api/keeping.ts";
import type { Loading } from "../../api/use-api-query.ts";
import { useCommonText } from "../../text/common-text.ts";
import { Loaded } from "../loaded.tsx";
import { Field, FieldButton, type FieldProps } from "./field.tsx";
import { OptionSheet, type Option } from "./option-sheet.tsx";

const PAGE = { offset: 0, limit: 200 };

/** A record that was picked. It carries its name, so that it can be shown offline or once archived. */
export interface Choice {
  id: string;
  name: string;
  detail?: string | null;
}

/** The choice that a record's pair of fields stands for, such as `customerId` and `customerName`. */
export function choiceOf(id: string | null | undefined, name: string | null | undefined): Choice | null {
  return id && name ? { id, name } : null;
}

export interface Lookup<Item extends Choice = Choice> {
  /** Its key in the cache. */
  name: string;
  load: (api: Api, variables: { search: string; page: typeof PAGE }) => Promise<Item[]>;
  /** Leaves out some of what is loaded, so that two pickers can share one answer. */
  isOffered?(item: Item): boolean;
}

export interface LookupFieldProps<Item extends Choice = Choice> extends FieldProps {
  lookup: Lookup<Item>;
  optional?: boolean;
  /** What choosing nothing is called, if not "None". */
  noneLabel?: string;
  value: Choice | null;
  onChange: (choice: Item | null) => void;
}

/** The first choices of a lookup. Calling it early keeps them for use offline. */
export function useChoices<Item extends Choice>(lookup: Lookup<Item>, search = ""): Loading<Item[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["lookup", lookup.name, search],
    queryFn: () => lookup.load(api, { search, page: PAGE }),
    gcTime: keepingTime({ search }),
  });
}

/** One record out of any number. The server is searched only when they do not all fit in the first page. */
export function LookupField<Item extends Choice>({
  lookup,
  optional,
  noneLabel,
  value,
  onChange,
  ...field
}: LookupFieldProps<Item>): ReactNode {
  const t = useCommonText();
  const [search, setSearch] = useState<string | null>(null);
  const first = useChoices(lookup);
  const found = useChoices(lookup, first.data?.length === PAGE.limit ? (search ?? "") : "");
  const none = optional ? (noneLabel ?? t("none")) : undefined;
  const offered = (found.data ?? first.data ?? []).filter((choice) => lookup.isOffered?.(choice) ?? true);
  const options: Option<Item | null>[] = offered.map((choice) => ({
    value: choice,
    label: choice.name,
    detail: choice.detail,
  }));

  return (
    <Field {...field}>
      <FieldButton
        label={field.label}
        text={value?.name ?? ""}
        placeholder={none}
        icon={ChevronDown}
        invalid={field.error !== undefined}
        onPress={() => setSearch("")}
      />
      {search !== null && (
        <OptionSheet
          title={field.label}
          options={none ? [{ value: null, label: none }, ...options] : options}
          status={first.data ? undefined : <Loaded query={first}>{() => null}</Loaded>}
          isChosen={(choice) => choice?.id === value?.id}
          onChoose={onChange}
          onSearch={setSearch}
          onClose={() => setSearch(null)}
        />
      )}
    </Field>
  );
}
