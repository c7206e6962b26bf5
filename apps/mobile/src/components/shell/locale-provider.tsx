import type { Language } from "@fukuro/core/records";
import { type PropsWithChildren, type ReactElement, useMemo } from "react";
import { I18nextProvider } from "react-i18next";

import { FormattersContext } from "~/hooks/use-formatters";
import { useToday } from "~/hooks/use-today";
import { createFormatters } from "~/lib/formatters";
import { createI18n } from "~/lib/i18n";

export function LocaleProvider({
  language,
  children,
}: PropsWithChildren<{ language: Language }>): ReactElement {
  const today = useToday();
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(() => createFormatters(i18n, today), [i18n, today]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
