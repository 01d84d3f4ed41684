import {
  formatItemName,
  getLineNetCents,
  groupVatByRate,
  listIdentityLines,
  type Invoice,
  type RouteOutput,
} from '@muselet/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useShop, useShopRuntime } from '../../context/ShopContext';
import { useDownload } from '../../hooks/useDownload';
import { useRouteQuery } from '../../hooks/useShopQuery';
import { CustomerEmailSheet } from '../sales/CustomerEmailSheet';
import { SaleRow } from '../sales/SaleRow';
import { VatSummaryRows } from '../sales/VatSummaryRows';
import {
  AmountRow,
  AppText,
  Button,
  Caption,
  Card,
  Divider,
  Footer,
  ListCard,
  ListRow,
  QueryContent,
  Row,
  Screen,
  ScrollBody,
  showToast,
  TwoColumns,
} from '../ui';
import { describeInvoice } from './InvoiceRow';

function InvoiceButtons({ invoice, sale }: RouteOutput<'getInvoice'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { api } = useShopRuntime();
  const { shareFile } = useDownload();
  const [isAskingEmail, setIsAskingEmail] = useState(false);
  const { number } = invoice;

  async function emailInvoice(email: string): Promise<void> {
    await api.request('emailInvoice', { number, email });
    showToast({ message: t('invoices.sent', { email }) });
  }

  return (
    <Footer width="wide">
      <Row>
        <Button
          label={t('common.email')}
          icon="mail-outline"
          variant="tinted"
          onPress={() => setIsAskingEmail(true)}
        />
        <Button
          label={t('common.sharePdf')}
          icon="share-outline"
          isFlexible
          onPress={() =>
            shareFile(
              'downloadInvoice',
              { number },
              { nameParts: [describeInvoice(invoice, locale)], fileType: 'pdf' },
            )
          }
        />
      </Row>
      {isAskingEmail && (
        <CustomerEmailSheet
          title={describeInvoice(invoice, locale)}
          customerId={sale.customerId}
          onSubmit={emailInvoice}
          onClose={() => setIsAskingEmail(false)}
        />
      )}
    </Footer>
  );
}

function PartyCard({ title, party }: { title: string; party: Invoice['buyer'] }): ReactNode {
  const { language } = useLocale();
  return (
    <Card gap="xs">
      <Caption>{title}</Caption>
      <AppText variant="heading">{party.name}</AppText>
      <Caption color={COLORS.textMuted}>{listIdentityLines(party, language).join('\n')}</Caption>
    </Card>
  );
}

function InvoiceSummary({ invoice, sale }: RouteOutput<'getInvoice'>): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { buyer, seller, creditedNumber } = invoice;
  return (
    <ScrollBody width="wide">
      <TwoColumns
        first={
          <>
            <PartyCard title={t('invoices.billedTo')} party={buyer} />
            <PartyCard title={t('invoices.issuedBy')} party={seller} />
          </>
        }
        second={
          <>
            <Card>
              <Caption align="right">{t('invoices.netAmount')}</Caption>
              {sale.lines.map((line) => (
                <AmountRow
                  key={line.id}
                  label={`${format.integer(line.qty)} × ${formatItemName(line)}`}
                  value={format.money(getLineNetCents(line))}
                />
              ))}
              <Divider />
              <VatSummaryRows vatRows={groupVatByRate(sale.lines)} />
              <AmountRow label={t('invoices.total')} value={format.money(sale.grossCents)} isStrong />
            </Card>
            <ListCard>
              <SaleRow sale={sale} hasDate />
              {creditedNumber !== null && (
                <ListRow
                  icon="document-text-outline"
                  title={describeInvoice({ number: creditedNumber, creditedNumber: null }, locale)}
                  hasChevron
                  onPress={() => router.push(`/invoices/${creditedNumber}`)}
                />
              )}
            </ListCard>
          </>
        }
      />
    </ScrollBody>
  );
}

export function InvoiceScreen(): ReactNode {
  const locale = useLocale();
  const { timeZone } = useShop();
  const query = useRouteQuery('getInvoice', {
    number: Number(useLocalSearchParams<{ number: string }>().number),
  });
  const invoice = query.data?.invoice;
  return (
    <Screen
      section="reports"
      title={invoice ? describeInvoice(invoice, locale) : locale.t('invoices.invoice')}
      subtitle={invoice && locale.format.dateTime(invoice.issuedAt, timeZone)}
    >
      <QueryContent query={query} skeleton="columns">
        {(data) => (
          <>
            <InvoiceSummary {...data} />
            <InvoiceButtons {...data} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
