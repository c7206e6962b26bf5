import { type Href, router, useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import X from "lucide-react-native/icons/x";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from "react";
import { type FieldValues, useFormState, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRequiredContext } from "~/hooks/use-required-context";
import { playSuccessHaptic } from "~/lib/haptics";

import { BottomFade } from "./bottom-fade";
import { Button } from "./button";
import { ConfirmSheet } from "./confirm-sheet";
import { DoubleTapGuard } from "./double-tap-guard";
import { IconButton } from "./icon-button";
import { HEADER_CLASS_NAME } from "./screen-header";
import { Text } from "./text";
import { dismissToast } from "./toast";

/** The space kept between the focused input and the keyboard: the Save bar and an error line. */
const KEYBOARD_CLEARANCE = 130;

/**
 * Runs `commit`, and if it returns true closes the form, to `href` or else to the previous screen.
 * After that, further calls do nothing.
 */
type FinishForm = (commit: () => boolean, href?: Href) => void;

const FinishFormContext = createContext<FinishForm | null>(null);

/** For a form's other final actions, such as Delete. They close it without the discard prompt. */
export function useFinishForm(): FinishForm {
  return useRequiredContext(FinishFormContext, "FormScreen");
}

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Returns whether the output was saved. The form stays open if it was not. */
  onSave: (output: Output) => boolean;
  /** The screen to show after a save, if it is not simply the one under the form. */
  getSavedHref?: (output: Output) => Href;
  /** An `IconButton` beside the close button. */
  headerAction?: ReactNode;
  children: ReactNode;
}

/** The frame of a modal form: it keeps Save above the keyboard and asks before it discards edits. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  getSavedHref,
  headerAction,
  children,
}: FormScreenProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const isFinishedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useEffect(dismissToast, []);
  usePreventRemove(isDirty, ({ data }) => {
    if (isFinishedRef.current) dispatchAction(data.action);
    else setBlockedAction(data.action);
  });

  function dispatchAction(action: NavigationAction): void {
    // `dispatch` defaults `source` to this route, and the root stack ignores a `dismissTo` from it.
    navigation.dispatch({ source: undefined, ...action });
  }

  function finishForm(commit: () => boolean, href?: Href): void {
    Keyboard.dismiss();
    if (isFinishedRef.current || !commit()) return;
    isFinishedRef.current = true;
    playSuccessHaptic();
    if (href) router.dismissTo(href);
    else router.back();
  }

  function submitForm(): void {
    void form.handleSubmit((output) => finishForm(() => onSave(output), getSavedHref?.(output)))();
  }

  return (
    <FinishFormContext value={finishForm}>
      <View className="flex-1 bg-card" style={{ paddingTop: insets.top }}>
        <View className={HEADER_CLASS_NAME}>
          <Text role="heading" variant="heading" className="flex-1">
            {title}
          </Text>
          {headerAction}
          <IconButton icon={X} label={t("common.close")} onPress={() => router.back()} />
        </View>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
        >
          <DoubleTapGuard>
            <View className="gap-5 px-gutter pb-4 pt-1">{children}</View>
          </DoubleTapGuard>
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View className="bg-card px-gutter pt-3" style={{ paddingBottom: insets.bottom + 12 }}>
            <BottomFade color="card" className="-top-4 h-4" />
            <Button label={t("common.save")} onPress={submitForm} />
          </View>
        </KeyboardStickyView>
      </View>
      {blockedAction && (
        <ConfirmSheet
          title={t("common.discardPrompt.title")}
          message={t("common.discardPrompt.message")}
          confirmLabel={t("common.discard")}
          cancelLabel={t("common.discardPrompt.keepEditing")}
          onConfirm={() => dispatchAction(blockedAction)}
          onDismiss={() => setBlockedAction(null)}
        />
      )}
    </FinishFormContext>
  );
}
