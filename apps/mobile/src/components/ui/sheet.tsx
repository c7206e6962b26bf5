import {
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useNavigation } from "expo-router";
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
  useEffect,
  useRef,
} from "react";
import { AccessibilityInfo, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBackButton } from "~/hooks/use-back-button";
import { useTrackOpenSheet } from "~/hooks/use-open-sheets";

import { MIN_BACKDROP_HEIGHT, SheetBackdrop } from "./sheet-backdrop";
import { Text } from "./text";
import { dismissToast } from "./toast";

export interface SheetController {
  /** Slides the sheet out, then calls `onDismiss` and `onClosed`. Navigate from `onClosed`. */
  close: (onClosed?: () => void) => void;
  modalRef: RefObject<BottomSheetModal | null>;
  handleOpen: () => void;
  handleDismiss: () => void;
}

/**
 * Creates the controller of a `Sheet`. A sheet opens when it mounts, and `onDismiss` tells its
 * owner to unmount it.
 */
export function useSheet(onDismiss: () => void): SheetController {
  const modalRef = useRef<BottomSheetModal>(null);
  const closeRequestRef = useRef<{ onClosed?: () => void }>(null);

  return {
    modalRef,
    close(onClosed) {
      closeRequestRef.current = { onClosed };
      modalRef.current?.dismiss();
    },
    handleOpen() {
      // The library ignores `dismiss` until the opening animation has moved the sheet.
      if (closeRequestRef.current) modalRef.current?.dismiss();
    },
    handleDismiss() {
      onDismiss();
      closeRequestRef.current?.onClosed?.();
    },
  };
}

interface SheetProps {
  controller: SheetController;
  /** The accessible name, and the visible heading unless `isTitleHidden` is set. */
  title: string;
  /** Shown under the visible heading. */
  subtitle?: string;
  isTitleHidden?: boolean;
  children: ReactNode;
}

export function Sheet({
  controller,
  title,
  subtitle,
  isTitleHidden = false,
  children,
}: SheetProps): ReactElement {
  const { modalRef, close, handleOpen, handleDismiss } = controller;
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const contentRef = useRef<View>(null);

  useEffect(() => {
    Keyboard.dismiss();
    dismissToast();
    modalRef.current?.present();
  }, [modalRef]);
  // A link or a reminder can leave the owner's tab, which then freezes and cannot close the sheet.
  useEffect(
    () => navigation.addListener("blur", () => modalRef.current?.dismiss()),
    [navigation, modalRef],
  );

  function handleSnapPointChange(index: number): void {
    if (index !== 0) return;
    if (contentRef.current) AccessibilityInfo.sendAccessibilityEvent(contentRef.current, "focus");
    handleOpen();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // As one accessible element, the sheet would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      stackBehavior="push"
      topInset={insets.top + MIN_BACKDROP_HEIGHT}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={handleSnapPointChange}
      onDismiss={handleDismiss}
    >
      {/* TalkBack would read a label on the scroll view's child in place of the text inside it. */}
      <BottomSheetScrollView role="dialog" aria-modal aria-label={title}>
        <SheetContent ref={contentRef} onClose={() => close()}>
          {!isTitleHidden && (
            <View className="gap-1">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="secondary" color="foregroundMuted">
                  {subtitle}
                </Text>
              ) : null}
            </View>
          )}
          {children}
        </SheetContent>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

interface SheetContentProps {
  ref: Ref<View>;
  onClose: () => void;
  children: ReactNode;
}

/** Unlike `Sheet`, it is mounted exactly while the sheet is on screen. */
function SheetContent({ ref, onClose, children }: SheetContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  useBackButton(onClose);
  useTrackOpenSheet();

  return (
    <View
      ref={ref}
      // The escape gesture reaches only a native ancestor of the focused element.
      collapsable={false}
      onAccessibilityEscape={onClose}
      className="gap-4 px-gutter pt-2"
      style={{ paddingBottom: insets.bottom + 16 }}
    >
      {children}
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      style={style}
      className="pointer-events-none -mx-px rounded-t-sheet border border-border bg-card"
    />
  );
}

function SheetHandle(): ReactElement {
  return <View className="my-2.5 h-1 w-9 self-center rounded-full bg-borderStrong" />;
}
