import { deleteSession } from "@fukuro/core/actions";
import type { StudySession } from "@fukuro/core/records";
import { type LogDay, selectLogDays } from "@fukuro/core/sessions";
import type { FlashListRef, ListRenderItem } from "@shopify/flash-list";
import { memo, type ReactElement, useCallback, useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";

import { DeleteSessionSheet } from "~/components/sessions/delete-session-sheet";
import { useStoreActions } from "~/components/shell/use-store-actions";
import { useSyncRefreshControl } from "~/components/shell/use-sync-refresh-control";
import { DayList } from "~/components/ui/day-list";
import { useSelector } from "~/hooks/use-client";
import { FLOATING_BUTTON_INSET, SCREEN_GUTTER } from "~/styles/tokens";

import { LogDaySection } from "./log-day-section";
import { NoSearchResults } from "./no-search-results";

const CONTENT_STYLE = { paddingHorizontal: SCREEN_GUTTER, paddingBottom: FLOATING_BUTTON_INSET };

interface LogListProps {
  materialId: string | null;
  query: string;
  onMaterialChange: (materialId: string | null) => void;
}

/** Memoized, so that it renders only once a deferred `query` has changed. */
export const LogList = memo(function LogList({
  materialId,
  query,
  onMaterialChange,
}: LogListProps): ReactElement {
  const { dispatch } = useStoreActions();
  const refreshControl = useSyncRefreshControl();
  const days = useSelector(selectLogDays, materialId, query);
  const listRef = useRef<FlashListRef<LogDay>>(null);
  const [sessionToDelete, setSessionToDelete] = useState<StudySession | null>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [materialId, query]);

  const renderDay: ListRenderItem<LogDay> = useCallback(
    ({ item }) => <LogDaySection day={item} onDelete={setSessionToDelete} />,
    [],
  );

  return (
    <>
      <DayList
        ref={listRef}
        data={days}
        renderItem={renderDay}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        refreshControl={refreshControl}
        ListEmptyComponent={
          <NoSearchResults
            hasMaterialFilter={materialId !== null}
            onClearMaterialFilter={() => onMaterialChange(null)}
          />
        }
      />
      {sessionToDelete && (
        <DeleteSessionSheet
          session={sessionToDelete}
          onConfirm={() => dispatch(deleteSession, sessionToDelete)}
          onDismiss={() => setSessionToDelete(null)}
        />
      )}
    </>
  );
});
