import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useInvoicesQuery} from '../../api/plant';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ErrorBanner} from '../../components/ErrorBanner';
import {GroupedList} from '../../components/GroupedList';
import {IconLabel} from '../../components/IconLabel';
import {DropletsIcon, ReceiptTextIcon} from '../../components/icons';
import {Column, Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {LoadPlaceholder} from '../../components/LoadPlaceholder';
import {Quantity} from '../../components/Quantity';
import {Screen, Toolbar} from '../../components/Screen';
import {StatusChip} from '../../components/StatusChip';
import {useToday} from '../../hooks/useNow';
import {formatAmount, formatCubicMetres, joinDetails} from '../../utils/format';
import {DayStepper} from './DayStepper';
import {PlantHeader} from './PlantHeader';
import {usePollingOptions} from './usePollingOptions';

function DayTotalCard({total}) {
  const {t} = useTranslation();
  return (
    <Card accessible>
      <Column>
        <AppText variant="caption" tone="neutral">
          {t('invoices.totalIssued')}
        </AppText>
        <Quantity
          variant="display"
          prefix={total.currency}
          value={formatAmount(total.amount)}
        />
      </Column>
      <Row isWrapping>
        <IconLabel
          icon={ReceiptTextIcon}
          label={t('invoices.invoiceCount', {count: total.invoiceCount})}
        />
        <IconLabel
          icon={DropletsIcon}
          label={formatCubicMetres(total.volumeM3)}
        />
      </Row>
    </Card>
  );
}

/** @param {{invoice: import('../../api/types').Invoice, onPress: () => void}} props */
function InvoiceRow({invoice, onPress}) {
  const isVoid = invoice.status === 'void';
  const amount = (
    <Column gap="xs" style={styles.amount}>
      <AppText
        variant="rowTitle"
        tone={isVoid ? 'neutral' : undefined}
        style={isVoid && styles.void}>
        {formatAmount(invoice.amount)}
      </AppText>
      <StatusChip status={invoice.status} />
    </Column>
  );
  return (
    <ListRow
      title={invoice.companyName}
      subtitle={joinDetails(
        invoice.number,
        formatCubicMetres(invoice.volumeM3),
        invoice.grade,
      )}
      trailing={amount}
      onPress={onPress}
    />
  );
}

export function InvoicesScreen({navigation}) {
  const {t} = useTranslation();
  const phoneDate = useToday();
  // An undefined date follows the server's current day, which can differ from the phone's.
  const [chosenDate, setChosenDate] = useState(undefined);
  const {
    data: lastPage,
    currentData: page,
    error,
  } = useInvoicesQuery(chosenDate, usePollingOptions());
  const today = lastPage?.currentDate ?? phoneDate;

  const section = {
    key: 'invoices',
    isGrouped: true,
    items: page?.items ?? [],
    renderItem: invoice => (
      <InvoiceRow
        invoice={invoice}
        onPress={() => navigation.navigate('Invoice', {invoiceId: invoice.id})}
      />
    ),
  };
  return (
    <Screen
      isScrollable={false}
      header={<PlantHeader title={t('invoices.title')} />}>
      <Toolbar>
        <DayStepper
          date={chosenDate ?? today}
          today={today}
          onChange={date => setChosenDate(date === today ? undefined : date)}
        />
        {page && <ErrorBanner error={error} />}
      </Toolbar>
      <GroupedList
        sections={[section]}
        header={page?.totals.map(total => (
          <DayTotalCard key={total.currency} total={total} />
        ))}
        placeholder={
          page ? (
            <EmptyState
              icon={ReceiptTextIcon}
              title={t('invoices.emptyTitle')}
              message={t('invoices.emptyMessage')}
            />
          ) : (
            <LoadPlaceholder error={error} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  amount: {alignItems: 'flex-end'},
  void: {textDecorationLine: 'line-through'},
});
