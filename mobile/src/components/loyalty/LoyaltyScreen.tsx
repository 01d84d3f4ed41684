import {
  computePointsEarned,
  computeVatCents,
  loyaltyRuleSchema,
  toBasisPoints,
  type LoyaltyRule,
} from '@muselet/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocale } from '../../context/LocaleContext';
import { useShop } from '../../context/ShopContext';
import { useCategories } from '../../hooks/useCatalogue';
import { useLoyaltyRule } from '../../hooks/useCustomers';
import { useGuardedForm } from '../../hooks/useGuardedForm';
import { useRouteMutation } from '../../hooks/useShopQuery';
import { createAmountField, createPercentField, createWholeNumberField } from '../../utils/formFields';
import { goBack } from '../../utils/navigation';
import {
  Button,
  Caption,
  Card,
  Chip,
  ChipGroup,
  Footer,
  FormTextField,
  Notice,
  Row,
  Screen,
  ScrollBody,
  showToast,
} from '../ui';

const EXAMPLE_GROSS_CENTS = 6000;
const { shape } = loyaltyRuleSchema;

const loyaltyFormSchema = loyaltyRuleSchema.extend({
  pointsPerEuro: createPercentField(shape.pointsPerEuro),
  centsPerPoint: createAmountField(shape.centsPerPoint),
  minRedeem: createWholeNumberField(shape.minRedeem, 0),
});

function WorkedExample({ rule }: { rule: LoyaltyRule | undefined }): ReactNode {
  const { t, format } = useLocale();
  const netCents = EXAMPLE_GROSS_CENTS - computeVatCents(EXAMPLE_GROSS_CENTS, useShop().defaultVatRate);
  if (rule === undefined) return <Notice tone="neutral" message={t('loyalty.exampleInvalid')} />;
  if (rule.pointsPerEuro === 0)
    return <Notice icon="star-outline" title={t('loyalty.offTitle')} message={t('loyalty.offMessage')} />;

  const points = computePointsEarned(netCents, rule);
  const values = {
    gross: format.money(EXAMPLE_GROSS_CENTS),
    net: format.money(netCents),
    points: t('customers.pointCount', { count: points }),
    value: format.money(points * rule.centsPerPoint),
    minimum: t('customers.pointCount', { count: rule.minRedeem }),
    minimumValue: format.money(rule.minRedeem * rule.centsPerPoint),
    percent: format.percent((toBasisPoints(rule.pointsPerEuro) * rule.centsPerPoint) / 100),
  };
  return (
    <Notice
      icon="star"
      title={t('loyalty.exampleTitle', values)}
      message={t('loyalty.exampleMessage', values)}
    />
  );
}

export function LoyaltyScreen(): ReactNode {
  const { t, format } = useLocale();
  const sendMutation = useRouteMutation();
  const rule = useLoyaltyRule();
  const categories = [...new Set([...useCategories(), ...rule.excludedCategories])];
  const { control, handleSubmit, setValue, liftGuard } = useGuardedForm(loyaltyFormSchema, {
    pointsPerEuro: format.decimalInput(rule.pointsPerEuro),
    centsPerPoint: format.amountInput(rule.centsPerPoint),
    minRedeem: String(rule.minRedeem),
    excludedCategories: rule.excludedCategories,
  });
  const values = useWatch({ control });
  const excludedCategories = values.excludedCategories ?? [];

  function toggleCategory(category: string): void {
    const others = excludedCategories.filter((name) => name !== category);
    setValue('excludedCategories', excludedCategories.includes(category) ? others : [...others, category], {
      shouldDirty: true,
    });
  }

  async function saveRule(newRule: LoyaltyRule): Promise<void> {
    await sendMutation('updateLoyaltyRule', newRule);
    showToast({ message: t('common.saved') });
    liftGuard();
    goBack();
  }

  return (
    <Screen section="customers" title={t('loyalty.title')}>
      <ScrollBody>
        <Card gap="md">
          <FormTextField
            control={control}
            name="pointsPerEuro"
            kind="decimal"
            label={t('loyalty.pointsPerEuro')}
            hint={t('loyalty.pointsPerEuroHint')}
          />
          <Row gap="md" align="flex-start">
            <FormTextField
              control={control}
              name="centsPerPoint"
              kind="decimal"
              unit="€"
              label={t('loyalty.pointValue')}
              isFlexible
            />
            <FormTextField
              control={control}
              name="minRedeem"
              kind="integer"
              unit="pts"
              label={t('loyalty.minRedeem')}
              isFlexible
            />
          </Row>
          <WorkedExample rule={loyaltyFormSchema.safeParse(values).data} />
        </Card>
        <Card title={t('loyalty.excluded')}>
          <Caption>{categories.length === 0 ? t('loyalty.noCategories') : t('loyalty.excludedHint')}</Caption>
          <ChipGroup>
            {categories.map((category) => (
              <Chip
                key={category}
                role="checkbox"
                label={category}
                isSelected={excludedCategories.includes(category)}
                trailingIcon={excludedCategories.includes(category) ? 'ban' : undefined}
                onPress={() => toggleCategory(category)}
              />
            ))}
          </ChipGroup>
        </Card>
      </ScrollBody>
      <Footer>
        <Button label={t('common.save')} onPress={handleSubmit(saveRule)} />
      </Footer>
    </Screen>
  );
}
