import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconTile } from "~/components/ui/icon-tile";
import { Text } from "~/components/ui/text";

/** The space kept between the caret and the keyboard: a two-line error and the button. */
const KEYBOARD_CLEARANCE = 152;

interface StepLayoutProps {
  icon: LucideIcon;
  title: string;
  message: ReactNode;
  children: ReactNode;
}

export function StepLayout({ icon, title, message, children }: StepLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled">
      <View className="gap-5 px-gutter py-5" style={{ marginBottom: insets.bottom }}>
        <View className="gap-2 pb-1">
          <IconTile icon={icon} />
          <Text role="heading" variant="title" className="pt-2">
            {title}
          </Text>
          <Text color="foregroundMuted">{message}</Text>
        </View>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
