import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";

import { Icon } from "./icon";
import { ListCard } from "./list-card";
import { ListRow } from "./list-row";
import { Sheet, useSheet } from "./sheet";

interface OptionSheetProps<Value extends string> {
  title: string;
  options: readonly { value: Value; label: string; leading?: ReactNode }[];
  value: Value | null;
  onChange: (value: Value) => void;
  onDismiss: () => void;
}

/** A sheet that picks one of `options` and then closes. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onDismiss,
}: OptionSheetProps<Value>): ReactElement {
  const sheet = useSheet(onDismiss);

  return (
    <Sheet controller={sheet} title={title}>
      <ListCard role="radiogroup" surface="muted">
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            titleWeight="medium"
            leading={option.leading}
            trailing={option.value === value && <Icon icon={Check} color="accent" />}
            onPress={() => {
              onChange(option.value);
              sheet.close();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
