import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {
  CheckIcon,
  CircleXIcon,
  ClockIcon,
  FactoryIcon,
} from '../../components/icons';
import {IconTile} from '../../components/IconTile';
import {Column, Row} from '../../components/Layout';
import {useNow} from '../../hooks/useNow';
import {spacing} from '../../theme';
import {
  formatElapsedTime,
  formatLitres,
  formatRecentTime,
  joinDetails,
} from '../../utils/format';

function listSteps(t, ticket, now) {
  const buildCompletedStep = (label, time) => ({
    icon: CheckIcon,
    tone: 'primary',
    label,
    time: formatRecentTime(time, now),
  });
  const submitted = buildCompletedStep(t('ticket.submitted'), ticket.createdAt);

  if (ticket.status === 'pending') {
    return [
      submitted,
      {
        icon: ClockIcon,
        tone: 'warning',
        label: t('ticket.waitingForOperator'),
        time: formatElapsedTime(ticket.createdAt, now),
      },
      {icon: FactoryIcon, tone: 'neutral', label: t('statuses.discharged')},
    ];
  }
  if (ticket.status === 'rejected') {
    return [
      submitted,
      {
        ...buildCompletedStep(t('statuses.rejected'), ticket.reviewedAt),
        icon: CircleXIcon,
        tone: 'danger',
      },
    ];
  }
  const measurement = joinDetails(
    t('ticket.measuredVolume', {volume: formatLitres(ticket.measuredL)}),
    t('ticket.grade', {grade: ticket.grade}),
  );
  return [
    submitted,
    {
      ...buildCompletedStep(t('statuses.approved'), ticket.reviewedAt),
      detail: measurement,
    },
    ticket.dischargedAt
      ? buildCompletedStep(t('statuses.discharged'), ticket.dischargedAt)
      : {icon: FactoryIcon, tone: 'info', label: t('ticket.readyToUnload')},
  ];
}

export function TicketTimeline({ticket}) {
  const {t} = useTranslation();
  const now = useNow();
  return (
    <ListCard>
      {listSteps(t, ticket, now).map(({icon, tone, label, detail, time}) => (
        <Row key={label} accessible style={styles.step}>
          <IconTile icon={icon} tone={tone} size={32} isRound />
          <Column isFlexible>
            <AppText
              variant="rowTitle"
              tone={tone === 'neutral' ? tone : undefined}>
              {label}
            </AppText>
            {detail && (
              <AppText variant="caption" tone="neutral">
                {detail}
              </AppText>
            )}
          </Column>
          <AppText variant="caption" tone="neutral">
            {time}
          </AppText>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  step: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
