import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {IconLabel} from '../../components/IconLabel';
import {
  ClockIcon,
  DropletsIcon,
  MapPinIcon,
  PencilIcon,
} from '../../components/icons';
import {Row} from '../../components/Layout';
import {TitleRow} from '../../components/TitleRow';
import {formatTime} from '../../utils/format';
import {RequestStatusChip} from './RequestStatusChip';

/** @param {{request: import('../../store/selectors/requests').CrewRequest}} props */
export function RequestCard({request}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {entity} = request;
  return (
    <Card
      onPress={() =>
        navigation.navigate('RequestDetail', {requestId: request.id})
      }>
      <TitleRow
        title={entity.name}
        trailing={<RequestStatusChip request={request} />}
      />
      <Row isWrapping>
        <IconLabel icon={ClockIcon} label={formatTime(request.scheduledAt)} />
        {Boolean(entity.area) && (
          <IconLabel icon={MapPinIcon} label={entity.area} />
        )}
        <IconLabel
          icon={DropletsIcon}
          label={t('common.trapCount', {count: request.traps.length})}
        />
        {request.draftTrapIds.length > 0 && (
          <IconLabel icon={PencilIcon} label={t('statuses.draft')} />
        )}
      </Row>
    </Card>
  );
}
