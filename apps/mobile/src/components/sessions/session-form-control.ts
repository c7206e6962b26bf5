import type { SessionFormValues, SessionInput } from "@fukuro/core/sessions";
import type { Control } from "react-hook-form";

export type SessionFormControl = Control<SessionFormValues, unknown, SessionInput>;
