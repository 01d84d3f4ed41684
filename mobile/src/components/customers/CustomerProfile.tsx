import { joinParts, toLocalTime, type Customer } from '@muselet/domain';
import type { ReactNode } from 'react';
import { COLORS, SECTION_ACCENTS } from '../../constants/theme';
import { useLocale, type Locale } from '../../context/LocaleContext';
import { useShop } from '../../context/ShopContext';
import { useLoyaltyRule, usePriceLists } from '../../hooks/useCustomers';
import { describePriceList } from '../../utils/descriptions';
import { AppText, Avatar, Badge, Card, Column, FigureCard, Icon, Row, type IconName } from '../ui';

function DetailLine({ icon, text }: { icon: IconName; text: string | null | undefined }): ReactNode {
  if (!text) return null;
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} />
      <AppText variant="caption" color={COLORS.textMuted} selectable isFlexible>
        {text}
      </AppText>
    </Row>
  );
}

function describeConsent(
  { marketingConsent, consentUpdatedAt }: Customer,
  timeZone: string,
  { t, format }: Locale,
): string {
  if (consentUpdatedAt === null) return t('customers.noConsent');
  const date = format.date(toLocalTime(consentUpdatedAt, timeZone).date, 'medium');
  return marketingConsent ? t('customers.consentGiven', { date }) : t('customers.consentWithdrawn', { date });
}

export function CustomerProfile({ customer }: { customer: Customer }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { timeZone } = useShop();
  const priceList = usePriceLists().find(({ id }) => id === customer.priceListId);
  const pointsValueCents = Math.max(0, customer.points) * useLoyaltyRule().centsPerPoint;
  return (
    <>
      <Card>
        <Row gap="md">
          <Avatar name={customer.name} size={56} />
          <Column isFlexible gap="xs" align="flex-start">
            <AppText variant="heading" role="heading">
              {customer.name}
            </AppText>
            {priceList && <Badge tone="accent" label={describePriceList(priceList, locale)} />}
          </Column>
        </Row>
        <DetailLine
          icon="business-outline"
          text={joinParts([customer.company, customer.billingAddress], '\n')}
        />
        <DetailLine icon="call-outline" text={customer.phone} />
        <DetailLine icon="mail-outline" text={customer.email} />
        <DetailLine
          icon={customer.marketingConsent ? 'notifications-outline' : 'notifications-off-outline'}
          text={describeConsent(customer, timeZone, locale)}
        />
        <DetailLine icon="document-text-outline" text={customer.notes} />
      </Card>
      <Row isWrapping>
        <FigureCard label={t('customers.totalSpent')} value={format.money(customer.totalSpentCents)} />
        <FigureCard
          label={t('common.methods.points')}
          value={format.integer(customer.points)}
          color={SECTION_ACCENTS.customers.main}
        />
        <FigureCard label={t('customers.pointsWorth')} value={format.money(pointsValueCents)} />
      </Row>
    </>
  );
}
