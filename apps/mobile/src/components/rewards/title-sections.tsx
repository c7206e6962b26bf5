import {
  type EarnedTitle,
  selectEquippedTitleId,
  selectTitleProgress,
  TITLES,
} from "@fukuro/core/rewards";
import Award from "lucide-react-native/icons/award";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AddSessionButton } from "~/components/sessions/add-session-button";
import { EmptyState } from "~/components/ui/empty-state";
import { ExpandButton } from "~/components/ui/expand-button";
import { ListCard } from "~/components/ui/list-card";
import { Section } from "~/components/ui/section";
import { useInitialStoreState, useSelector } from "~/hooks/use-client";

import { EarnedTitleRow } from "./earned-title-row";
import { LockedTitleRow } from "./locked-title-row";

/** Few enough that the next titles to earn stay on the first screen. */
const COLLAPSED_ROW_COUNT = 3;

export function TitleSections(): ReactElement {
  const { t } = useTranslation();
  const { earned, locked } = useSelector(selectTitleProgress);

  return (
    <>
      {earned.length > 0 ? (
        <EarnedTitleSection titles={earned} />
      ) : (
        <EmptyState
          icon={Award}
          tone="coin"
          title={t("rewards.titles.empty.title", { titleCount: TITLES.length })}
          message={t("rewards.titles.empty.message")}
        >
          <AddSessionButton shape="pill" />
        </EmptyState>
      )}
      {locked.length > 0 && (
        <Section title={t("rewards.titles.locked")}>
          <ListCard>
            {locked.map((title) => (
              <LockedTitleRow key={title.id} title={title} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

function EarnedTitleSection({ titles }: { titles: readonly EarnedTitle[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // Its row stays after another title is equipped, so that the list does not jump.
  const initialEquippedId = useInitialStoreState(({ tables }) => selectEquippedTitleId(tables));
  const visibleTitles = titles.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || id === initialEquippedId,
  );

  return (
    <Section title={t("rewards.titles.earned")} detail={`${titles.length} / ${TITLES.length}`}>
      <ListCard>
        {visibleTitles.map(({ id }) => (
          <EarnedTitleRow key={id} titleId={id} />
        ))}
        {visibleTitles.length < titles.length && (
          <ExpandButton
            label={t("common.showAll", { rowCount: titles.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </Section>
  );
}
