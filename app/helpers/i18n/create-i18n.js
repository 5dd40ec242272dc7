import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { resources } from 'locales';

/** Returns an initialised i18next instance. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({ lng: language, resources, initAsync: false, fallbackLng: false, interpolation: { escapeValue: false } });
  return i18n;
}
