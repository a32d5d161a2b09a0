import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {NavigationIcon, PhoneIcon, UserIcon} from '../../components/icons';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useLinks} from '../../hooks/useLinks';
import {useServices} from '../../services/useServices';
import {joinDetails} from '../../utils/format';

/** Where a request's entity is, and whom to ask for there. */
export function SiteCards({entity}) {
  const {t} = useTranslation();
  const {maps} = useServices();
  const {canOpenDirections, openDirections, openDialer} = useLinks(entity);
  return (
    <>
      <ListCard>
        <View>
          {maps.isAvailable && entity.lat !== null && (
            <maps.PinMap lat={entity.lat} lng={entity.lng} style={styles.map} />
          )}
          <ListRow
            title={entity.address ?? t('entity.noAddress')}
            subtitle={joinDetails(
              entity.area,
              t('entity.licence', {number: entity.licenceNo}),
            )}
            trailing={
              canOpenDirections && (
                <Button
                  variant="secondary"
                  isCompact
                  icon={NavigationIcon}
                  label={t('entity.navigate')}
                  onPress={openDirections}
                />
              )
            }
          />
        </View>
      </ListCard>
      {Boolean(entity.contactRole ?? entity.phone) && (
        <ListCard>
          <ListRow
            leading={<IconTile icon={UserIcon} />}
            overline={
              entity.contactRole ? t('entity.askFor') : t('entity.phone')
            }
            title={entity.contactRole ?? entity.phone}
            trailing={
              Boolean(entity.phone) && (
                <IconButton
                  variant="secondary"
                  icon={PhoneIcon}
                  label={t('entity.call')}
                  onPress={openDialer}
                />
              )
            }
          />
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: {height: 150},
});
