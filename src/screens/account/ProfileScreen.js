import {CREW_ROLES} from '@trapline/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card, ListCard} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {TabHeader} from '../../components/Headers';
import {
  CloudCheckIcon,
  CloudUploadIcon,
  LanguagesIcon,
  LogOutIcon,
  TruckIcon,
  UsersIcon,
} from '../../components/icons';
import {IconTile} from '../../components/IconTile';
import {Column, Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {PlateBadge} from '../../components/PlateBadge';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {SyncBadge} from '../../components/SyncBadge';
import {useLastSyncText} from '../../hooks/useLastSyncText';
import {LANGUAGES} from '../../languages/i18n';
import {useServices} from '../../services/useServices';
import {selectUnsyncedCount} from '../../store/selectors/queue';
import {selectUser} from '../../store/slices/session';
import {signOut} from '../../store/thunks/session';
import {colors, getTint, radii, sizes} from '../../theme';
import {formatLitres} from '../../utils/format';
import {LanguageSheet} from './LanguageSheet';
import {NotificationsBanner} from './NotificationsBanner';
import {RestartBanner} from './RestartBanner';

function getInitials(name) {
  return name
    .split(/\s+/, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

function IdentityCard({user}) {
  const {t} = useTranslation();
  return (
    <Card>
      <Row>
        <View style={styles.avatar}>
          <AppText variant="heading" tone="primary">
            {getInitials(user.name)}
          </AppText>
        </View>
        <Column isFlexible>
          <AppText variant="heading">{user.name}</AppText>
          <AppText variant="caption" tone="neutral">
            {user.company?.name ?? user.username}
          </AppText>
        </Column>
        <Chip tone="primary" label={t(`roles.${user.role}`)} />
      </Row>
    </Card>
  );
}

function CrewSection({user: {role, linkedDriver, tanker}}) {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('profile.crew')} />
      <ListCard>
        {role === 'assistant' && (
          <ListRow
            leading={<IconTile icon={UsersIcon} />}
            overline={t('profile.linkedDriver')}
            title={linkedDriver?.name ?? t('profile.notAssigned')}
          />
        )}
        <ListRow
          leading={<IconTile icon={TruckIcon} />}
          overline={t('common.tanker')}
          title={
            tanker ? formatLitres(tanker.capacityL) : t('profile.notAssigned')
          }
          trailing={tanker && <PlateBadge plate={tanker.plate} />}
        />
      </ListCard>
    </>
  );
}

export function ProfileScreen({navigation}) {
  const {t, i18n} = useTranslation();
  const dispatch = useDispatch();
  const {config} = useServices();
  const user = useSelector(selectUser);
  const count = useSelector(selectUnsyncedCount);
  const lastSyncText = useLastSyncText();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const isCrew = CREW_ROLES.includes(user.role);
  const hasQueue = user.role !== 'operator';

  return (
    <Screen
      isRefreshable
      header={
        <TabHeader
          title={t('tabs.Profile')}
          trailing={hasQueue && <SyncBadge />}
        />
      }>
      <RestartBanner />
      <IdentityCard user={user} />
      {isCrew && <CrewSection user={user} />}
      <SectionHeader title={t('profile.thisPhone')} />
      {isCrew && <NotificationsBanner />}
      <ListCard>
        {hasQueue && (
          <ListRow
            hasChevron
            leading={
              count > 0 ? (
                <IconTile icon={CloudUploadIcon} tone="warning" />
              ) : (
                <IconTile icon={CloudCheckIcon} />
              )
            }
            title={t('profile.sync')}
            subtitle={
              count > 0 ? t('sync.unsentRecords', {count}) : lastSyncText
            }
            onPress={() => navigation.navigate('UnsyncedRecords')}
          />
        )}
        <ListRow
          hasChevron
          leading={<IconTile icon={LanguagesIcon} />}
          title={t('language.title')}
          subtitle={LANGUAGES[i18n.language].nativeName}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </ListCard>
      <Button
        variant="danger"
        icon={LogOutIcon}
        label={t('profile.signOut')}
        onPress={() => setIsSigningOut(true)}
      />
      <AppText variant="caption" tone="neutral" isCentered>
        {t('profile.version', {version: config.appVersion})}
      </AppText>

      {isChoosingLanguage && (
        <LanguageSheet onClose={() => setIsChoosingLanguage(false)} />
      )}
      {isSigningOut && (
        <ConfirmDialog
          isDestructive
          title={t('profile.signOutTitle')}
          message={t('profile.signOutMessage')}
          confirmLabel={t('profile.confirmSignOut')}
          onConfirm={() => dispatch(signOut())}
          onDismiss={() => setIsSigningOut(false)}>
          {count > 0 && (
            <Banner
              tone="warning"
              icon={CloudUploadIcon}
              title={t('sync.unsentRecords', {count})}
              message={t('profile.signOutUnsynced')}
            />
          )}
        </ConfirmDialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: getTint(colors.primary),
  },
});
