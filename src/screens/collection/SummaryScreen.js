import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {CacheGate} from '../../components/CacheGate';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Gauge} from '../../components/Gauge';
import {TabHeader} from '../../components/Headers';
import {
  ClipboardCheckIcon,
  DropletsIcon,
  TicketIcon,
} from '../../components/icons';
import {Column, Row} from '../../components/Layout';
import {Litres} from '../../components/Litres';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SyncBadge} from '../../components/SyncBadge';
import {useToday} from '../../hooks/useNow';
import {formatNumber} from '../../languages/i18n';
import {selectDaySummary} from '../../store/selectors/summary';
import {colors} from '../../theme';
import {addDays} from '../../utils/dates';
import {formatWeekdayDate} from '../../utils/format';
import {TicketListSection} from './TicketListSection';

function CountCard({icon: Icon, label, count}) {
  return (
    <Card accessible style={styles.countCard}>
      <Icon size={22} color={colors.primary} />
      <Column>
        <AppText variant="title">{formatNumber(count)}</AppText>
        <AppText variant="caption" tone="neutral">
          {label}
        </AppText>
      </Column>
    </Card>
  );
}

function VolumeBar({label, volumeL, maximumL, tone}) {
  return (
    <Column gap="sm" accessible>
      <Row isSpread>
        <AppText tone="neutral">{label}</AppText>
        <Litres value={volumeL} />
      </Row>
      <Gauge values={[volumeL]} maximum={maximumL} tone={tone} />
    </Column>
  );
}

export function SummaryScreen() {
  const {t} = useTranslation();
  const today = useToday();
  const [dayOffset, setDayOffset] = useState(0);
  const date = addDays(today, dayOffset);
  const summary = useSelector(state => selectDaySummary(state, date, today));
  const maximumL = Math.max(summary.collectedL, summary.dischargedL);

  return (
    <Screen
      isRefreshable
      header={
        <TabHeader
          title={t('summary.title')}
          subtitle={formatWeekdayDate(date)}
          trailing={<SyncBadge />}
        />
      }>
      <SegmentedControl
        options={[
          {value: 0, label: t('common.today')},
          {value: -1, label: t('common.yesterday')},
        ]}
        value={dayOffset}
        onChange={setDayOffset}
      />
      <CacheGate>
        <Row>
          <CountCard
            icon={ClipboardCheckIcon}
            label={t('summary.requestsDone')}
            count={summary.doneRequestCount}
          />
          <CountCard
            icon={DropletsIcon}
            label={t('summary.trapsCleaned')}
            count={summary.cleanedTrapCount}
          />
        </Row>
        <Card>
          <VolumeBar
            label={t('summary.collected')}
            volumeL={summary.collectedL}
            maximumL={maximumL}
            tone="primary"
          />
          <VolumeBar
            label={t('summary.discharged')}
            volumeL={summary.dischargedL}
            maximumL={maximumL}
            tone="info"
          />
        </Card>
        <TicketListSection
          title={t('summary.tickets')}
          tickets={summary.tickets}
        />
        {summary.tickets.length === 0 && (
          <EmptyState
            isCompact
            icon={TicketIcon}
            tone="neutral"
            title={t('summary.noTicketsTitle')}
            message={t('summary.noTicketsMessage')}
          />
        )}
      </CacheGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  countCard: {flex: 1, alignSelf: 'stretch'},
});
