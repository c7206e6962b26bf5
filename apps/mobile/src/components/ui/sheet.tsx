import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, type RefObject, use, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBackButton } from "~/hooks/use-back-button";
import { ColorSchemeContext } from "~/hooks/use-colors";
import { useTrackOpenSheet } from "~/hooks/use-open-sheets";

import { Text } from "./text";
import { dismissToast } from "./toast";

/** The part of the backdrop that stays visible, and tappable, above the tallest sheet. */
const MIN_BACKDROP_HEIGHT = 44;
const BACKDROP_OPACITIES = { dark: 0.65, light: 0.4 };

export interface SheetController {
  /** Slides the sheet out, then calls `onDismiss` and `onClosed`. Navigate from `onClosed`. */
  close: (onClosed?: () => void) => void;
  modalRef: RefObject<BottomSheetModal | null>;
  handleDismiss: () => void;
}

/**
 * Creates the controller of a `Sheet`. A sheet opens when it mounts, and `onDismiss` tells its
 * owner to unmount it.
 */
export function useSheet(onDismiss: () => void): SheetController {
  const modalRef = useRef<BottomSheetModal>(null);
  const onClosedRef = useRef<() => void>(undefined);

  return {
    modalRef,
    close(onClosed) {
      onClosedRef.current = onClosed;
      modalRef.current?.dismiss();
    },
    handleDismiss() {
      onDismiss();
      onClosedRef.current?.();
    },
  };
}

interface SheetProps {
  controller: SheetController;
  /** The accessible name, and the visible heading unless `isTitleHidden` is set. */
  title: string;
  isTitleHidden?: boolean;
  children: ReactNode;
}

export function Sheet({
  controller,
  title,
  isTitleHidden = false,
  children,
}: SheetProps): ReactElement {
  const { modalRef, close, handleDismiss } = controller;
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
    dismissToast();
    modalRef.current?.present();
  }, [modalRef]);
  useBackButton(close);
  useTrackOpenSheet();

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
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => close()}
          className="gap-4 px-gutter pt-2"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          {!isTitleHidden && (
            <Text role="heading" variant="heading">
              {title}
            </Text>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={BACKDROP_OPACITIES[use(ColorSchemeContext)]}
      accessibilityLabel={t("common.close")}
      accessibilityHint=""
    />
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
