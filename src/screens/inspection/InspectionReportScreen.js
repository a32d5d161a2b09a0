import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useInspectionQuery} from '../../api/inspectorHistory';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {StackHeader} from '../../components/Headers';
import {CloudUploadIcon} from '../../components/icons';
import {InspectionDetails} from '../../components/InspectionDetails';
import {Row} from '../../components/Layout';
import {PlaceholderScreen} from '../../components/PlaceholderScreen';
import {Screen} from '../../components/Screen';
import {ShareButton} from '../../components/ShareButton';
import {StatusChip} from '../../components/StatusChip';
import {selectOwnInspections} from '../../store/selectors/inspections';
import {toCalendarDate} from '../../utils/dates';

export function InspectionReportScreen({navigation, route}) {
  const {inspectionId} = route.params;
  const {t} = useTranslation();
  const ownInspection = useSelector(selectOwnInspections).find(
    ({id}) => id === inspectionId,
  );
  const {currentData, error} = useInspectionQuery(inspectionId, {
    skip: Boolean(ownInspection),
  });
  const inspection = ownInspection ?? currentData;
  if (!inspection) {
    return <PlaceholderScreen title={t('reports.reportTitle')} error={error} />;
  }

  const {isUnsynced} = inspection;
  const footer = (
    <Row>
      {!isUnsynced && (
        <ShareButton
          isFlexible
          documentType="inspectionReport"
          recordId={inspectionId}
          fileName={`inspection-report-${toCalendarDate(inspection.inspectedAt)}`}
        />
      )}
      <Button isFlexible label={t('common.done')} onPress={navigation.goBack} />
    </Row>
  );
  return (
    <Screen
      isRefreshable
      footer={footer}
      header={
        <StackHeader
          title={t('reports.reportTitle')}
          subtitle={inspection.entityName}
          trailing={
            <StatusChip status={isUnsynced ? 'unsynced' : 'submitted'} />
          }
        />
      }>
      {isUnsynced && (
        <Banner
          tone="warning"
          icon={CloudUploadIcon}
          title={t('sync.savedOnPhone')}
          message={t('reports.notSentYet')}
          onPress={() => navigation.navigate('UnsyncedRecords')}
        />
      )}
      <InspectionDetails inspection={inspection} />
    </Screen>
  );
}
