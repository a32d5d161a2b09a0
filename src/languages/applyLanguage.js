import {i18n, LANGUAGES, matchLanguage} from './i18n';

/**
 * Switches the text at once, and the layout direction at the next launch.
 *
 * @param {string | null} chosenLanguage Null follows the phone's language.
 * @param {import('../services/types').LocaleService} locale
 */
export function applyLanguage(chosenLanguage, locale) {
  const language = chosenLanguage ?? matchLanguage(locale.getLanguageTag());
  locale.setRtlLayout(LANGUAGES[language].isRtl);
  return i18n.changeLanguage(language);
}
