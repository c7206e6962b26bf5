import type { CoinReason } from "@fukuro/core/records";
import { type CoinHistoryDay, type CoinHistoryItem, summarizeCoinDay } from "@fukuro/core/rewards";
import type { LucideIcon } from "lucide-react-native";
import CheckCheck from "lucide-react-native/icons/check-check";
import Gift from "lucide-react-native/icons/gift";
import PencilLine from "lucide-react-native/icons/pencil-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile } from "~/components/ui/icon-tile";
import { ListCard } from "~/components/ui/list-card";
import { ListRow } from "~/components/ui/list-row";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { useFormatters } from "~/hooks/use-formatters";
import { useIsCompact } from "~/hooks/use-is-compact";
import type { Tone } from "~/styles/tokens";

import { Avatar } from "./avatar";
import { CoinIcon } from "./coin-icon";

const REASON_APPEARANCE: Record<CoinReason, { icon: LucideIcon; tone: Tone }> = {
  session: { icon: PencilLine, tone: "accent" },
  review: { icon: CheckCheck, tone: "success" },
  purchase: { icon: Gift, tone: "coin" },
};

export function CoinHistorySection({ day }: { day: CoinHistoryDay }): ReactElement {
  const { formatDayLabel, formatSignedNumber } = useFormatters();
  const { items, netAmount } = summarizeCoinDay(day);

  return (
    <View className="px-gutter pb-3">
      <Section title={formatDayLabel(day.date)} detail={formatSignedNumber(netAmount)}>
        <ListCard>
          {/* With index keys, FlashList reuses the rows when it recycles this section. */}
          {items.map((item, index) => (
            <CoinHistoryRow key={index} item={item} />
          ))}
        </ListCard>
      </Section>
    </View>
  );
}

function CoinHistoryRow({ item }: { item: CoinHistoryItem }): ReactElement {
  const { t } = useTranslation();
  const { formatSignedNumber } = useFormatters();
  const isCompact = useIsCompact();
  const { reason, entryCount, avatarId } = item;
  const amount = formatSignedNumber(item.amount);
  const title = avatarId
    ? t("rewards.history.avatarPurchase", { name: t(`catalog.avatars.${avatarId}`) })
    : t(`rewards.history.reasons.${reason}`, { count: entryCount });

  return (
    <View accessible role="group" aria-label={t("rewards.history.label", { title, amount })}>
      <ListRow
        title={title}
        titleWeight="medium"
        leading={
          avatarId ? (
            <Avatar avatarId={avatarId} size={40} />
          ) : (
            <IconTile {...REASON_APPEARANCE[reason]} />
          )
        }
        trailing={
          <View className="flex-row items-center gap-1.5">
            <Text weight="semibold" color={item.amount > 0 ? "coin" : "foregroundMuted"} isTabular>
              {amount}
            </Text>
            {!isCompact && <CoinIcon size={16} />}
          </View>
        }
      />
    </View>
  );
}
