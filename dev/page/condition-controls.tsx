import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { formatCount } from "@/lib/format-text";

import { ChoiceGroup } from "./choice-group";
import { ControlCard } from "./control-card";
import { SeasonForm } from "./season-form";
import { fetchConditions, updateConditions } from "./stand-in-controls";
import { Toggle } from "./toggle";

const CATALOG_CHOICES = [
  { value: "none", label: "Working" },
  { value: "late", label: "Late" },
  { value: "never", label: "No answer" },
  { value: "unauthorized", label: "401" },
  { value: "rate-limited", label: "429" },
  { value: "server-error", label: "500" },
  { value: "invalid-json", label: "Invalid JSON" },
] as const;

const CLOUD_CHOICES = [
  { value: "available", label: "Working" },
  { value: "slow", label: "Slow" },
  { value: "signedOut", label: "Signed out" },
  { value: "quotaFull", label: "Quota full" },
  { value: "refused", label: "Refused" },
] as const;

const DAY_STEPS = [1, 7, 30];

export function ConditionControls(): ReactNode {
  const { data: conditions, isError } = useQuery({
    queryKey: ["conditions"],
    queryFn: fetchConditions,
  });
  const { mutate } = useMutation({ mutationFn: updateConditions });

  if (isError) return <p role="alert">The dev server is not responding. Is npm run dev running?</p>;
  if (!conditions) return null;
  const { clockOffsetDays } = conditions;

  return (
    <>
      <ControlCard icon="movie" title="Catalog">
        <ChoiceGroup
          label="Catalog fault"
          choices={CATALOG_CHOICES}
          selectedValue={conditions.catalogFault}
          onSelect={(catalogFault) => mutate({ catalogFault })}
        />
        <SeasonForm />
      </ControlCard>
      <ControlCard icon="cloud" title="iCloud">
        <ChoiceGroup
          label="iCloud condition"
          choices={CLOUD_CHOICES}
          selectedValue={conditions.cloudCondition}
          onSelect={(cloudCondition) => mutate({ cloudCondition })}
        />
        <Toggle
          label="Another account"
          isOn={conditions.isOtherAccount}
          onChange={(isOtherAccount) => mutate({ isOtherAccount })}
        />
      </ControlCard>
      <ControlCard
        icon="calendar_month"
        title="Date"
        status={clockOffsetDays === 0 ? "Today" : `${formatCount(clockOffsetDays, "day")} ahead`}
      >
        <div className="dev-row">
          {DAY_STEPS.map((dayCount) => (
            <button
              key={dayCount}
              className="dev-button"
              onClick={() => mutate({ clockOffsetDays: clockOffsetDays + dayCount })}
            >
              +{formatCount(dayCount, "day")}
            </button>
          ))}
        </div>
      </ControlCard>
    </>
  );
}
