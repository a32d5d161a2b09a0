import i18next from 'i18next';
import moment from 'moment';
import 'moment/locale/ar';
import 'moment/locale/es';
import {initReactI18next} from 'react-i18next';
import ar from './ar.json';
import en from './en.json';
import es from './es.json';

export const LANGUAGES = {
  en: {nativeName: 'English', numberLocale: 'en', isRtl: false},
  es: {nativeName: 'Español', numberLocale: 'es', isRtl: false},
  // ar-EG selects Arabic-Indic digits on every platform, as moment's "ar" does.
  ar: {nativeName: 'العربية', numberLocale: 'ar-EG', isRtl: true},
};

const DEFAULT_LANGUAGE = 'en';
const numberFormatsByKey = new Map();

/** Returns the supported language of a BCP 47 tag, or English. */
export function matchLanguage(languageTag) {
  const [language] = languageTag.toLowerCase().split(/[-_]/);
  return language in LANGUAGES ? language : DEFAULT_LANGUAGE;
}

/** Formats `value` in the current language, with up to four decimals. */
export function formatNumber(value, minimumFractionDigits = 0) {
  const {numberLocale} = LANGUAGES[i18next.language];
  // Constructing an Intl.NumberFormat is slow on Hermes.
  const key = `${numberLocale}:${minimumFractionDigits}`;
  if (!numberFormatsByKey.has(key)) {
    numberFormatsByKey.set(
      key,
      new Intl.NumberFormat(numberLocale, {
        minimumFractionDigits,
        maximumFractionDigits: 4,
      }),
    );
  }
  return numberFormatsByKey.get(key).format(value);
}

// Importing a moment locale makes it the global one.
moment.locale(DEFAULT_LANGUAGE);

i18next.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: {
    en: {translation: en},
    es: {translation: es},
    ar: {translation: ar},
  },
  interpolation: {escapeValue: false},
  missingInterpolationHandler: (text, [placeholder]) =>
    console.error(`No value for ${placeholder} in "${text}"`),
});
i18next.services.formatter.add('number', value => formatNumber(value));

export const i18n = i18next;
