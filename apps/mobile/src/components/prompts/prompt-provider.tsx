import { useSegments } from "expo-router";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useState,
} from "react";

import { TimeZoneSwitchSheet } from "~/components/settings/time-zone-sheets";
import { useStoreActions } from "~/components/shell/use-store-actions";
import { useIsSheetOpen } from "~/hooks/use-open-sheets";

import { NoticeSheet } from "./notice-sheet";
import { type Prompt, useNextPrompt } from "./use-next-prompt";

/** Covers a screen transition, and the gap between a sheet and the form that it opens. */
const OPEN_DELAY_MS = 600;

const IsPromptOpenContext = createContext(false);

export function useIsPromptOpen(): boolean {
  return use(IsPromptOpenContext);
}

/** Opens one prompt at a time, and only over a tab that has no sheet, form or screen on top. */
export function PromptProvider({ children }: PropsWithChildren): ReactElement {
  const nextPrompt = useNextPrompt();
  const [openPrompt, setOpenPrompt] = useState<Prompt | null>(null);
  // If its answer cannot be stored, a prompt stays next, and would reopen endlessly.
  const [closedPrompt, setClosedPrompt] = useState<Prompt | null>(null);
  const isTabOnTop = useSegments()[0] === "(tabs)";
  const isSheetOpen = useIsSheetOpen();
  const canOpen = isTabOnTop && !isSheetOpen && nextPrompt !== closedPrompt;

  useEffect(() => {
    if (!nextPrompt || !canOpen) return;
    const timeoutId = setTimeout(() => setOpenPrompt(nextPrompt), OPEN_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [nextPrompt, canOpen]);

  function closePrompt(): void {
    setClosedPrompt(openPrompt);
    setOpenPrompt(null);
  }

  return (
    <IsPromptOpenContext value={openPrompt !== null}>
      {children}
      {openPrompt && <PromptSheet prompt={openPrompt} onDismiss={closePrompt} />}
    </IsPromptOpenContext>
  );
}

interface PromptSheetProps {
  prompt: Prompt;
  onDismiss: () => void;
}

function PromptSheet({ prompt, onDismiss }: PromptSheetProps): ReactElement {
  const { dismissNotice, updateDeviceState } = useStoreActions();

  function handleDismiss(): void {
    if (prompt.type === "timeZoneChanged") {
      updateDeviceState({ acknowledgedTimeZone: prompt.timeZones.deviceTimeZone });
    } else {
      dismissNotice(prompt);
    }
    onDismiss();
  }

  return prompt.type === "timeZoneChanged" ? (
    <TimeZoneSwitchSheet timeZones={prompt.timeZones} onDismiss={handleDismiss} />
  ) : (
    <NoticeSheet notice={prompt} onDismiss={handleDismiss} />
  );
}
