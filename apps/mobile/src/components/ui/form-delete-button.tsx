import type { Href } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";

import { useFinishForm } from "./form-screen";
import { IconButton } from "./icon-button";

interface FormDeleteButtonProps {
  label: string;
  /** Returns whether the deletion was saved. The form stays open if it was not. */
  onDelete: () => boolean;
  /** The screen to show after the deletion, if it is not simply the one under the form. */
  deletedHref?: Href;
  renderConfirmSheet: (props: { onConfirm: () => void; onDismiss: () => void }) => ReactElement;
}

/** A form's `headerAction` that asks for confirmation, deletes the record and closes the form. */
export function FormDeleteButton({
  label,
  onDelete,
  deletedHref,
  renderConfirmSheet,
}: FormDeleteButtonProps): ReactElement {
  const finishForm = useFinishForm();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton icon={Trash} label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming &&
        renderConfirmSheet({
          onConfirm: () => finishForm(onDelete, deletedHref),
          onDismiss: () => setIsConfirming(false),
        })}
    </>
  );
}
