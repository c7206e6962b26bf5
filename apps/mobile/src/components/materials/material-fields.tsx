import { MAX_NAME_LENGTH } from "@fukuro/core/input";
import { MATERIAL_TYPES } from "@fukuro/core/materials";
import type { MaterialType } from "@fukuro/core/records";
import type { ReactElement, ReactNode } from "react";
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

interface MaterialFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  nameField: FieldPathByValue<Values, string>;
  typeField: FieldPathByValue<Values, MaterialType>;
  autoFocus: boolean;
  /** Shown under the name. */
  nameHint?: ReactNode;
}

/** A material's name and type, in its own form or in the session form. */
export function MaterialFields<Values extends FieldValues, Output>({
  control,
  nameField,
  typeField,
  autoFocus,
  nameHint,
}: MaterialFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: typeField });

  return (
    <>
      <TextField
        control={control}
        name={nameField}
        label={t("materials.name.label")}
        placeholder={t("materials.name.placeholder")}
        maxCharacterCount={MAX_NAME_LENGTH}
        autoFocus={autoFocus}
        enterKeyHint="done"
      />
      {nameHint}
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
    </>
  );
}
