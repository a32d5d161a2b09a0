import {useNavigation} from '@react-navigation/native';
import {calculateDistance} from '@trapline/domain';
import {useSelector} from 'react-redux';
import {Card} from '../../components/Card';
import {IconLabel} from '../../components/IconLabel';
import {DropletsIcon, NavigationIcon} from '../../components/icons';
import {Row} from '../../components/Layout';
import {StatusChip} from '../../components/StatusChip';
import {TitleRow} from '../../components/TitleRow';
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
      <TitleRow
        title={entity.name}
        subtitle={joinDetails(entity.area, entity.licenceNo)}
        trailing={<StatusChip status={getEntityStatus(item, now)} />}
      />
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
