import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatChallengePeriod } from "@/format/challenges";
import { formatMeters } from "@/format/quantities";
import { joinDetails } from "@/format/sessions";
import { useAppContext } from "@/hooks/useAppContext";
import type { Challenge } from "@shared/challenges";

import { AppText } from "../AppText";

type TermsProps = { terms: Pick<Challenge, "distanceM" | "source" | "endsAt"> };

/** "Monitor · 6 days left" */
export function ChallengeOverline({ terms }: TermsProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAppContext().services;
  return (
    <AppText variant="label" color="textMuted" align="center">
      {joinDetails(t(`sources.${terms.source}`), formatChallengePeriod(terms.endsAt, clock))}
    </AppText>
  );
}

export function ChallengeRules({ terms }: TermsProps): ReactElement {
  const { t } = useTranslation("challenges");
  return (
    <AppText variant="small" color="textMuted" align="center">
      {t(`rules.${terms.source}`, { distance: formatMeters(terms.distanceM) })}
    </AppText>
  );
}
