import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Icon } from "./icon";
import { Text } from "./text";

export function ErrorMessage({ message }: { message: string }): ReactElement {
  // Neither VoiceOver nor TalkBack reads an `alert` role when it appears.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={TriangleAlert} size={16} color="danger" />
      </View>
      <Text role="alert" variant="secondary" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
