import {isBlank} from '@trapline/domain';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ErrorBanner} from '../../components/ErrorBanner';
import {GradientBackground} from '../../components/GradientBackground';
import {IconButton} from '../../components/IconButton';
import {
  CloudUploadIcon,
  EyeIcon,
  EyeOffIcon,
  LanguagesIcon,
  LockIcon,
  UserIcon,
} from '../../components/icons';
import {Column, Row} from '../../components/Layout';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {TextField} from '../../components/TextField';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormErrors} from '../../hooks/useFormErrors';
import {LANGUAGES} from '../../languages/i18n';
import {selectDeviceUnsyncedCount} from '../../store/selectors/queue';
import {selectHasSessionExpired} from '../../store/slices/session';
import {signIn} from '../../store/thunks/session';
import {spacing} from '../../theme';
import {LanguageSheet} from './LanguageSheet';
import {RestartBanner} from './RestartBanner';

function SessionBanners() {
  const {t} = useTranslation();
  const hasExpired = useSelector(selectHasSessionExpired);
  const count = useSelector(selectDeviceUnsyncedCount);
  return (
    <>
      <RestartBanner />
      {hasExpired && <Banner tone="info" title={t('errors.unauthenticated')} />}
      {count > 0 && (
        <Banner
          tone="warning"
          icon={CloudUploadIcon}
          title={t('signIn.unsyncedTitle', {count})}
          message={t('signIn.unsyncedMessage')}
        />
      )}
    </>
  );
}

export function SignInScreen() {
  const {t, i18n} = useTranslation();
  const dispatch = useDispatch();
  const passwordRef = useRef(null);
  const [username, setUsername] = useState('');
  const [password, setPassword] = useState('');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const {visibleErrors, submitCount, validateForm} = useFormErrors({
    username: isBlank(username) && t('signIn.usernameRequired'),
    password: password === '' && t('signIn.passwordRequired'),
  });

  const submission = useAsyncAction(async () => {
    if (validateForm()) {
      await dispatch(signIn({username, password}));
    }
  });

  const footer = (
    <>
      <ErrorBanner error={submission.error} />
      <Button
        label={t('signIn.submit')}
        isLoading={submission.isRunning}
        onPress={submission.runAction}
      />
    </>
  );

  return (
    <Column isFlexible>
      <GradientBackground endOffset={0.5} />
      <Screen footer={footer} submitCount={submitCount}>
        <Row style={styles.languageRow}>
          <Button
            variant="plain"
            isCompact
            icon={LanguagesIcon}
            label={LANGUAGES[i18n.language].nativeName}
            onPress={() => setIsChoosingLanguage(true)}
          />
        </Row>
        <Column gap="lg" style={styles.form}>
          <Logo size={72} />
          <Column style={styles.brand}>
            <AppText role="heading" variant="display">
              {t('signIn.appName')}
            </AppText>
            <AppText variant="field" tone="neutral">
              {t('signIn.tagline')}
            </AppText>
          </Column>
          <SessionBanners />
          <TextField
            label={t('signIn.username')}
            icon={UserIcon}
            value={username}
            onChangeText={setUsername}
            error={visibleErrors.username}
            autoCapitalize="none"
            autoComplete="username"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current.focus()}
          />
          <TextField
            ref={passwordRef}
            label={t('signIn.password')}
            icon={LockIcon}
            value={password}
            onChangeText={setPassword}
            error={visibleErrors.password}
            secureTextEntry={!isPasswordVisible}
            autoCapitalize="none"
            autoComplete="current-password"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={submission.runAction}
            action={
              <IconButton
                variant="plain"
                icon={isPasswordVisible ? EyeOffIcon : EyeIcon}
                label={
                  isPasswordVisible
                    ? t('signIn.hidePassword')
                    : t('signIn.showPassword')
                }
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              />
            }
          />
          <AppText variant="caption" tone="neutral">
            {t('signIn.help')}
          </AppText>
        </Column>
      </Screen>
      {isChoosingLanguage && (
        <LanguageSheet onClose={() => setIsChoosingLanguage(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  languageRow: {justifyContent: 'flex-end'},
  form: {flexGrow: 1, justifyContent: 'center'},
  brand: {marginBottom: spacing.lg},
});
