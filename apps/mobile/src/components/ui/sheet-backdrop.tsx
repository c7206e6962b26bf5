import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import { type ReactElement, use } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ColorSchemeContext } from "~/hooks/use-colors";

/** The part of the backdrop that stays visible, and tappable, above the tallest sheet. */
export const MIN_BACKDROP_HEIGHT = 44;
const BACKDROP_OPACITIES = { dark: 0.65, light: 0.4 };

/**
 * A screen reader activates a view by tapping its center, where the sheet may have a button. So only
 * the strip that no sheet covers is accessible.
 */
export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  const insets = useSafeAreaInsets();

  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={BACKDROP_OPACITIES[use(ColorSchemeContext)]}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    >
      <Pressable
        role="button"
        aria-label={t("common.close")}
        style={{ marginTop: insets.top, height: MIN_BACKDROP_HEIGHT }}
        onPress={() => close()}
      />
    </BottomSheetBackdrop>
  );
}
