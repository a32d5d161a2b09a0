const RTL_KEY = 'isRtlLayout';

export function createFakeLocale({store, initialLanguageTag}) {
  const readStoredDirection = () => store.get(RTL_KEY) ?? false;
  let currentLanguageTag = initialLanguageTag;
  let isRtlInEffect = readStoredDirection();

  return {
    locale: {
      getLanguageTag: () => currentLanguageTag,
      isRtlLayout: () => isRtlInEffect,
      setRtlLayout(isRtl) {
        store.set(RTL_KEY, isRtl);
      },
    },
    controls: {
      setLanguageTag(languageTag) {
        currentLanguageTag = languageTag;
      },
      /** Applies the direction that the app stored, as a launch does. */
      applyRtlLayout() {
        isRtlInEffect = readStoredDirection();
      },
    },
  };
}
