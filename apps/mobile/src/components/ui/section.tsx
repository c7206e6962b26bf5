import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

interface SectionProps {
  title: string;
  /** A short figure at the end of the line, such as "3 left". */
  detail?: string;
  /** A pill button at the end of the line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps): ReactElement {
  return (
    <View>
      <View className={clsx("flex-row items-center justify-between gap-3", !action && "py-2.5")}>
        <Text role="heading" variant="label" color="foregroundSubtle" className="shrink">
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="foregroundSubtle" className="shrink text-right">
            {detail}
          </Text>
        ) : null}
        {action}
      </View>
      {children}
    </View>
  );
}
