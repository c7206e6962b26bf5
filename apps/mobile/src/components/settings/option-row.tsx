import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, type ReactNode, useState } from "react";

import { OptionSheet } from "~/components/ui/option-sheet";

import { SettingsRow } from "./settings-row";

interface OptionRowProps<Value extends string> {
  icon: LucideIcon;
  title: string;
  options: readonly { value: Value; label: string; leading?: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the chosen option, and opens a sheet of all options. */
export function OptionRow<Value extends string>({
  icon,
  ...sheetProps
}: OptionRowProps<Value>): ReactElement {
  const { title, options, value } = sheetProps;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...sheetProps} onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}
