import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useIsRtl} from '../../hooks/useIsRtl';
import {LANGUAGES} from '../../languages/i18n';

/** Asks for a restart while the layout direction differs from the language's. */
export function RestartBanner() {
  const {t, i18n} = useTranslation();
  const needsRestart = useIsRtl() !== LANGUAGES[i18n.language].isRtl;
  return (
    needsRestart && (
      <Banner
        tone="info"
        title={t('language.restartTitle')}
        message={t('language.restartMessage')}
      />
    )
  );
}
