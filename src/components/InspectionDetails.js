import {
  CLEANING_GUIDELINE_FILL_PERCENT,
  isOverFillGuideline,
  listFindings,
} from '@trapline/domain';
import {useTranslation} from 'react-i18next';
import {toneColors} from '../theme';
import {formatDate, formatTime, joinDetails} from '../utils/format';
import {AppText} from './AppText';
import {Card, ListCard} from './Card';
import {DetailList} from './DetailList';
import {FindingCountChip} from './FindingCountChip';
import {Gauge} from './Gauge';
import {GradientBackground} from './GradientBackground';
import {IconLabel} from './IconLabel';
import {CircleCheckIcon, CircleXIcon, TriangleAlertIcon} from './icons';
import {IconTile} from './IconTile';
import {Column, Row} from './Layout';
import {ListRow} from './ListRow';
import {PhotoGrid} from './PhotoGrid';
import {SectionHeader} from './SectionHeader';
import {STATUS_STYLES} from './StatusChip';

const RESULT_ICONS = {
  pass: CircleCheckIcon,
  warning: TriangleAlertIcon,
  fail: CircleXIcon,
};

function ChecklistRow({row}) {
  const {t} = useTranslation();
  return (
    <ListRow
      title={row.trapLabel ?? t('inspection.unregisteredTrap')}
      subtitle={t('inspection.fillLevelValue', {percent: row.fillPct})}
      trailing={<FindingCountChip row={row} />}>
      <Gauge
        isThin
        values={[row.fillPct]}
        maximum={100}
        tone={isOverFillGuideline(row.fillPct) ? 'warning' : 'primary'}
      />
      {listFindings(row).map(finding => (
        <IconLabel
          key={finding}
          icon={TriangleAlertIcon}
          tone="warning"
          label={t(`inspection.findings.${finding}`, {
            percent: CLEANING_GUIDELINE_FILL_PERCENT,
          })}
        />
      ))}
    </ListRow>
  );
}

/** @param {{inspection: import('../api/types').Inspection}} props */
export function InspectionDetails({inspection}) {
  const {t} = useTranslation();
  const {result, inspectedAt, followUpDate, photos} = inspection;
  const {tone} = STATUS_STYLES[result];
  return (
    <>
      <Card accessible>
        <GradientBackground color={toneColors[tone]} />
        <Row gap="lg">
          <IconTile icon={RESULT_ICONS[result]} tone={tone} size={64} isRound />
          <Column isFlexible>
            <AppText variant="title" tone={tone}>
              {t(`statuses.${result}`)}
            </AppText>
            <AppText variant="caption" tone="neutral">
              {joinDetails(formatDate(inspectedAt), formatTime(inspectedAt))}
            </AppText>
          </Column>
        </Row>
      </Card>
      <DetailList
        rows={[
          [t('roles.inspector'), inspection.inspectorName],
          [
            t('inspection.followUpDate'),
            followUpDate && formatDate(followUpDate),
          ],
          [t('inspection.remarks'), inspection.remarks],
        ]}
      />
      <SectionHeader title={t('inspection.checklist')} />
      <ListCard>
        {inspection.checklist.map(row => (
          <ChecklistRow key={row.trapId} row={row} />
        ))}
      </ListCard>
      <PhotoGrid
        title={t('inspection.photos')}
        photos={photos}
        album={{title: inspection.entityName, photos}}
      />
    </>
  );
}
