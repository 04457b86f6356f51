// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { type Language, languageSchema } from "@sorosoro/contract";
import { createInstance } from "i18next";
import { initReactI18next, useTranslation } from "react-i18next";
import { en } from "./locales/en";
import { ja } from "./locales/ja";
import { vi } from "./locales/vi";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, ja, vi },
  lng: "en",
  supportedLngs: languageSchema.options,
  defaultNS: "common",
  initAsync: false,
  // Strings are only ever drawn as text.
  interpolation: { escapeValue: false },
});

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
