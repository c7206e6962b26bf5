// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import type { Language } from "@fukuro/core/records";
import { createInstance, type i18n } from "i18next";

import * as english from "~/locales/en";
import * as japanese from "~/locales/ja";

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: "en",
    resources: { en: { translation: english }, ja: { translation: japanese } },
    // React Native renders strings as text, so escaping would show "TOEIC L&amp;R".
    interpolation: { escapeValue: false },
  });
  return instance;
}
