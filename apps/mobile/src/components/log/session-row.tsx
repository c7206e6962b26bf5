import type { LogEntry } from "@fukuro/core/sessions";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MATERIAL_APPEARANCE } from "~/components/materials/material-appearance";
import { NotBackedUpMark } from "~/components/shell/not-backed-up-mark";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { Text } from "~/components/ui/text";
import { useIsCompact } from "~/hooks/use-is-compact";

interface SessionRowProps {
  entry: LogEntry;
  onPress: () => void;
}

export function SessionRow({ entry, onPress }: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { material, session } = entry;

  return (
    <ListRow
      title={material.name}
      subtitle={session.note}
      numberOfLines={1}
      leading={!isCompact && <IconTile {...MATERIAL_APPEARANCE[material.type]} />}
      trailing={
        <Text weight="semibold" isTabular>
          {session.minutes}
          <Text variant="secondary" color="foregroundMuted">{` ${t("formats.minuteUnit")}`}</Text>
        </Text>
      }
      onPress={onPress}
    >
      <NotBackedUpMark entity="studySession" id={session.id} />
    </ListRow>
  );
}
