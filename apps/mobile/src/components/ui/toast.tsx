import { useSegments } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { PropsWithChildren, ReactElement } from "react";
import { AccessibilityInfo, Platform, Pressable, View } from "react-native";
import { FadeInDown, FadeOut, ReduceMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { toast, Toaster } from "sonner-native";

import { FLOATING_BUTTON_INSET, TAB_BAR_HEIGHT, type Tone } from "~/styles/tokens";

import { Icon } from "./icon";
import { Text } from "./text";

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
const BOTTOM_MARGIN = 16;
const ANIMATION = {
  enter: FadeInDown.duration(200),
  // `ReduceMotion.Always` disables the exit animation, during which a toast overlaps the next one.
  exit: FadeOut.reduceMotion(ReduceMotion.Always),
};

interface ToastProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** A button, such as Undo. */
  action?: { label: string; onPress: () => void };
  onPress?: () => void;
}

/** Shows a toast in place of the current one. */
export function showToast(props: ToastProps): void {
  const { title, message, action } = props;
  toast.custom(<Toast {...props} />, { duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message ? `${title}\n${message}` : title);
}

/** A toast would cover the controls of a sheet or form that opens under it. */
export function dismissToast(): void {
  toast.dismiss();
}

/** Draws toasts within reach of a thumb, above the controls at the bottom of the screen. */
export function ToastHost(): ReactElement {
  const [groupName, screenName]: string[] = useSegments();
  const hasBottomControls = groupName !== "(screens)" || screenName === "timer";
  const clearance = hasBottomControls ? TAB_BAR_HEIGHT + FLOATING_BUTTON_INSET : BOTTOM_MARGIN;
  const offset = useSafeAreaInsets().bottom + clearance;
  return (
    <Toaster
      // A toast that outlasts its screen appears at the new offset instead of sliding there.
      key={clearance}
      position="bottom-center"
      visibleToasts={1}
      offset={offset}
      animation={ANIMATION}
      ToasterOverlayWrapper={Platform.OS === "ios" ? ToastOverlay : undefined}
    />
  );
}

/** Draws above native modals. The default overlay would hide the rest of the app from VoiceOver. */
function ToastOverlay({ children }: PropsWithChildren): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

function dismissAndCall(callback?: () => void): void {
  dismissToast();
  callback?.();
}

function Toast({
  title,
  message,
  icon = CircleCheck,
  tone = "success",
  action,
  onPress,
}: ToastProps): ReactElement {
  return (
    <View
      role="status"
      className="mx-3 flex-row rounded-card border border-borderStrong bg-raised shadow-lg"
    >
      <Pressable
        role="button"
        className="min-h-14 flex-1 flex-row items-center gap-3 px-4 py-3 active:opacity-60"
        onPress={() => dismissAndCall(onPress)}
      >
        <Icon icon={icon} color={tone} />
        <View className="flex-1 gap-0.5">
          <Text variant="secondary" weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color="foregroundMuted">
              {message}
            </Text>
          ) : null}
        </View>
      </Pressable>
      {action && (
        <Pressable
          role="button"
          className="max-w-[40%] justify-center border-l border-foreground/10 px-4 active:opacity-60"
          onPress={() => dismissAndCall(action.onPress)}
        >
          <Text variant="secondary" weight="semibold" className="text-center">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
