import { selectMaterialSummary } from "@fukuro/core/materials";
import { MAX_SESSION_NOTE_LENGTH } from "@fukuro/core/sessions";
import CornerLeftUp from "lucide-react-native/icons/corner-left-up";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import { TextField } from "~/components/ui/text-field";
import { useSelector } from "~/hooks/use-client";

import type { SessionFormControl } from "./session-form-control";

interface SessionNoteFieldProps {
  control: SessionFormControl;
  /** Offers the material's last note while the field is empty. */
  hasSuggestion: boolean;
}

export function SessionNoteField({ control, hasSuggestion }: SessionNoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "note" });
  const materialId = useWatch({ control, name: "materialId" });
  const lastNote = useSelector(selectMaterialSummary, materialId)?.lastSession?.note ?? "";

  return (
    <View>
      <TextField
        control={control}
        name="note"
        label={t("sessions.note.label")}
        placeholder={t("sessions.note.placeholder")}
        maxCharacterCount={MAX_SESSION_NOTE_LENGTH}
        multiline
      />
      {hasSuggestion && lastNote !== "" && field.value === "" && (
        <Pressable
          role="button"
          className="-mb-3 min-h-11 flex-row items-center gap-1.5 active:opacity-60"
          onPress={() => field.onChange(lastNote)}
        >
          <Icon icon={CornerLeftUp} size={16} color="accent" />
          <Text variant="secondary" color="foregroundMuted" numberOfLines={1} className="flex-1">
            {t("sessions.note.suggestion", { note: lastNote })}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
