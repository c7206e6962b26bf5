import { MAX_NAME_LENGTH } from "@fukuro/core/input";
import { MATERIAL_TYPES } from "@fukuro/core/materials";
import type { MaterialType } from "@fukuro/core/records";
import type { ReactElement } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Chip } from "~/components/ui/chip";
import { ChipGroup } from "~/components/ui/chip-group";
import { Field } from "~/components/ui/field";
import { TextField } from "~/components/ui/text-field";

import { MATERIAL_APPEARANCE } from "./material-appearance";

interface MaterialFieldProps<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

export function MaterialNameField<Values extends FieldValues, Output>({
  control,
  name,
  autoFocus,
}: MaterialFieldProps<Values, Output, string> & { autoFocus: boolean }): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      control={control}
      name={name}
      label={t("materials.name.label")}
      placeholder={t("materials.name.placeholder")}
      maxCharacterCount={MAX_NAME_LENGTH}
      autoFocus={autoFocus}
      enterKeyHint="done"
    />
  );
}

export function MaterialTypeField<Values extends FieldValues, Output>({
  control,
  name,
}: MaterialFieldProps<Values, Output, MaterialType>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name });

  return (
    <Field label={t("materials.type")}>
      <ChipGroup>
        {MATERIAL_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`materials.types.${type}`)}
            {...MATERIAL_APPEARANCE[type]}
            isSelected={type === field.value}
            onPress={() => field.onChange(type)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
