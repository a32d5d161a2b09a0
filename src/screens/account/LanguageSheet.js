import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {CheckIcon} from '../../components/icons';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {applyLanguage} from '../../languages/applyLanguage';
import {LANGUAGES} from '../../languages/i18n';
import {useServices} from '../../services/useServices';
import {selectLanguage} from '../../store/slices/settings';
import {saveLanguage} from '../../store/thunks/session';
import {colors, spacing} from '../../theme';
import {showErrorToast} from '../../utils/toasts';

export function LanguageSheet({onClose}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {locale} = useServices();
  const chosenLanguage = useSelector(selectLanguage);

  function chooseLanguage(language) {
    dispatch(saveLanguage(language)).catch(showErrorToast);
    applyLanguage(language, locale);
    onClose();
  }

  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="heading">
        {t('language.title')}
      </AppText>
      <View style={styles.options}>
        <ListCard>
          {[null, ...Object.keys(LANGUAGES)].map(language => (
            <ListRow
              key={language}
              role="radio"
              aria-checked={language === chosenLanguage}
              title={
                LANGUAGES[language]?.nativeName ?? t('language.followPhone')
              }
              trailing={
                language === chosenLanguage && (
                  <CheckIcon size={22} color={colors.primary} />
                )
              }
              onPress={() => chooseLanguage(language)}
            />
          ))}
        </ListCard>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: {marginHorizontal: -spacing.lg},
});
