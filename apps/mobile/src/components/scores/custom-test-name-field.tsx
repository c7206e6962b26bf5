import { MAX_NAME_LENGTH } from "@fukuro/core/input";
import { selectScoreSeries, type TestFormValues } from "@fukuro/core/scores";
import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "~/components/ui/chip";
import { ScrollingChipGroup } from "~/components/ui/chip-group";
import { TextField } from "~/components/ui/text-field";
import { useSelector } from "~/hooks/use-client";

/** Offers the names in use, because another spelling would start another graph. */
export function CustomTestNameField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<TestFormValues>();
  const { field } = useController({ control, name: "customName" });
  const suggestedNames = useSelector(selectScoreSeries)
    .flatMap(({ test }) => test.customName ?? [])
    .filter((name) => name !== field.value);

  return (
    <View className="gap-2">
      <TextField
        control={control}
        name="customName"
        label={t("scores.form.customName")}
        placeholder={t("scores.form.customNamePlaceholder")}
        maxCharacterCount={MAX_NAME_LENGTH}
        enterKeyHint="done"
      />
      {suggestedNames.length > 0 && (
        <ScrollingChipGroup>
          {suggestedNames.map((name) => (
            <Chip key={name} label={name} onPress={() => field.onChange(name)} />
          ))}
        </ScrollingChipGroup>
      )}
    </View>
  );
}
