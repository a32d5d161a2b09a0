import {useNavigation} from '@react-navigation/native';
import {calculateDistance} from '@trapline/domain';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconLabel} from '../../components/IconLabel';
import {DropletsIcon, NavigationIcon} from '../../components/icons';
import {Column, Row} from '../../components/Layout';
import {StatusChip} from '../../components/StatusChip';
import {useNow} from '../../hooks/useNow';
import {getEntityStatus} from '../../store/selectors/entities';
import {selectUserPosition} from '../../store/slices/entityFilters';
import {formatDistance, joinDetails} from '../../utils/format';
import {describeEntityTraps} from './trapDescriptions';

/** @param {{item: import('../../store/selectors/entities').EntityItem}} props */
export function EntityCard({item, style}) {
  const navigation = useNavigation();
  const now = useNow();
  const position = useSelector(selectUserPosition);
  const {entity} = item;
  return (
    <Card
      style={style}
      onPress={() =>
        navigation.navigate('EntityDetail', {entityId: entity.id})
      }>
      <Row isTopAligned>
        <Column isFlexible>
          <AppText variant="rowTitle" numberOfLines={2}>
            {entity.name}
          </AppText>
          <AppText variant="caption" tone="neutral" numberOfLines={1}>
            {joinDetails(entity.area, entity.licenceNo)}
          </AppText>
        </Column>
        <StatusChip status={getEntityStatus(item, now)} />
      </Row>
      <Row isWrapping>
        {position && entity.lat !== null && (
          <IconLabel
            icon={NavigationIcon}
            label={formatDistance(calculateDistance(position, entity))}
          />
        )}
        <IconLabel icon={DropletsIcon} label={describeEntityTraps(item, now)} />
      </Row>
    </Card>
  );
}
