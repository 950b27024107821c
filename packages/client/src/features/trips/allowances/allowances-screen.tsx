import { sumOf } from "@hr/rules/sum";
import { allowanceAmount, COVERS, type Cover } from "@hr/rules/trips/allowance";
import { leavesOut } from "@hr/rules/trips/provisions";
import type { ResultOf } from "gql.tada";
import BedDouble from "lucide-react-native/icons/bed-double";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Banner } from "../../../ui/banner.tsx";
import { EmptyState } from "../../../ui/empty-state.tsx";
import { OptionSheet } from "../../../ui/fields/option-sheet.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { MainFigure } from "../../../ui/main-figure.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { Row } from "../../../ui/row.tsx";
import { useAllowancesText } from "./text.ts";

const ALLOWANCE_DAYS = graphql(`
  query AllowanceDays($tripId: Id!) {
    allowanceDays(tripId: $tripId) {
      date
      fullRate
      provided
      changeable
      claim {
        cover
        amount
        submitted
      }
    }
  }
`);

const CLAIM_ALLOWANCES = graphql(`
  mutation ClaimAllowances($tripId: Id!, $days: [AllowanceDayInput!]!) {
    claimAllowances(tripId: $tripId, days: $days)
  }
`);

type Day = ResultOf<typeof ALLOWANCE_DAYS>["allowanceDays"][number];

export default function AllowancesScreen({ tripId }: { tripId: string }): ReactNode {
  const t = useAllowancesText();
  const query = useApiQuery(ALLOWANCE_DAYS, { tripId }, { fresh: true });
  return (
    <Loaded query={query}>
      {({ allowanceDays }) =>
        allowanceDays.length === 0 ? (
          <EmptyState icon={BedDouble} title={t("nothingToClaim")} message={t("nothingToClaimHint")} />
        ) : (
          <AllowancesForm tripId={tripId} saved={allowanceDays} />
        )
      }
    </Loaded>
  );
}

function withCover(day: Day, cover: Cover | null): Day {
  if (!day.changeable || day.claim?.cover === cover) return day;
  return { ...day, claim: cover && { cover, amount: allowanceAmount(day.fullRate, cover), submitted: false } };
}

function isTooHigh({ claim, provided, changeable }: Day): boolean {
  return changeable && claim !== null && leavesOut(claim.cover, provided);
}

function AllowancesForm({ tripId, saved }: { tripId: string; saved: Day[] }): ReactNode {
  const t = useAllowancesText();
  const format = useFormat();
  const money = useAccountingMoney();
  const navigator = useNavigator();
  const claimAllowances = useApiMutation(CLAIM_ALLOWANCES);
  const [choosing, setChoosing] = useState<{ title: string; days: Day[] } | null>(null);
  const isProposal = saved.every(({ claim, changeable }) => !claim && changeable);
  const form = useForm({
    initial: { days: isProposal ? saved.map((day) => withCover(day, day.provided)) : saved },
    async save({ days }) {
      await claimAllowances({
        tripId,
        days: days.flatMap(({ date, claim }) => (claim ? { date, cover: claim.cover } : [])),
      });
      const hasDrafts = days.some(({ claim }) => claim && !claim.submitted);
      showToast(t(hasDrafts ? "saved" : "savedNone"));
      navigator.back();
    },
  });
  const { days } = form.values;

  // A day that is set back to what was saved keeps its saved amount, as it will on the server.
  function asSaved(day: Day): Day {
    return saved.find(({ date }) => date === day.date) ?? day;
  }

  function choose(cover: Cover | null): void {
    form.set(
      "days",
      days.map((day) => (choosing?.days.includes(day) ? withCover(asSaved(day), cover) : day)),
    );
  }

  return (
    <FormScreen form={form}>
      <MainFigure label={t("total")} value={money.format(sumOf(days, ({ claim }) => claim?.amount ?? 0))} />
      {isProposal && <Banner message={t("proposed")} />}
      {days.some(isTooHigh) && <Banner tone="warning" message={t("tooHighHint")} />}
      <Section footnote={t("rule")}>
        {days.length > 1 && (
          <Row icon={CalendarDays} title={t("allDays")} onPress={() => setChoosing({ title: t("allDays"), days })} />
        )}
        {days.map((day) => {
          const title = format.date(day.date, "day");
          return (
            <Row
              key={day.date}
              title={title}
              subtitle={t(day.claim?.cover ?? "unclaimed")}
              value={day.claim ? money.format(day.claim.amount) : undefined}
              trailing={
                isTooHigh(day) ? (
                  <Badge tone="warning" label={t("tooHigh")} />
                ) : (
                  day.claim?.submitted && <Badge label={t("submitted")} />
                )
              }
              onPress={day.changeable ? () => setChoosing({ title, days: [day] }) : undefined}
            />
          );
        })}
      </Section>
      {choosing && (
        <OptionSheet
          title={choosing.title}
          options={[...COVERS, null].map((cover) => ({
            value: cover,
            label: t(cover ?? "unclaimed"),
            detail: choosing.days.every(({ provided }) => provided === cover) ? t("asProvided") : null,
          }))}
          isChosen={(cover) => choosing.days.every(({ claim }) => (claim?.cover ?? null) === cover)}
          onChoose={choose}
          onClose={() => setChoosing(null)}
        />
      )}
    </FormScreen>
  );
}
