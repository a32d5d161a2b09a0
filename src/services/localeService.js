import {I18nManager} from 'react-native';

/** @type {import('./types').LocaleService} */
export const localeService = {
  getLanguageTag: () => new Intl.DateTimeFormat().resolvedOptions().locale,

  isRtlLayout: () => I18nManager.isRTL,

  setRtlLayout(isRtl) {
    // forceRTL(false) alone leaves the layout right-to-left on an Arabic phone.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },
};
