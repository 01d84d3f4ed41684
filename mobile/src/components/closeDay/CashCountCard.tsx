import { cashAmountSchema, sumBy, type DayReport } from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { createAmountField } from '../../utils/formFields';
import { CashMoveSheet } from '../cash/CashMoveSheet';
import { ExpectedCashRows } from '../cash/ExpectedCashRows';
import { AmountRow, Button, Card, Chip, Notice, Row, TextField } from '../ui';

const DENOMINATIONS_CENTS = [50_000, 20_000, 10_000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1];
const MAX_PIECE_COUNT_DIGITS = 4;
const countedTotalSchema = createAmountField(cashAmountSchema.nullable(), null);

/** Null while nothing is typed: the count is then skipped. */
export type CountedCash = number | null | 'invalid';

interface CashCountInput {
  mode: 'total' | 'pieces';
  totalText: string;
  /** The typed number of notes or coins, by their value in cents. */
  pieceCounts: Record<number, string>;
}

function computeCountedCash({ mode, totalText, pieceCounts }: CashCountInput): CountedCash {
  if (mode === 'total') {
    const result = countedTotalSchema.safeParse(totalText);
    return result.success ? result.data : 'invalid';
  }
  if (Object.values(pieceCounts).every((count) => count === '')) return null;
  return sumBy(DENOMINATIONS_CENTS, (cents) => cents * Number(pieceCounts[cents] ?? ''));
}

function VarianceNotice({ varianceCents }: { varianceCents: number }): ReactNode {
  const { t, format } = useLocale();
  if (varianceCents === 0) return <Notice tone="success" title={t('closeDay.noDifference')} />;
  return (
    <Notice
      tone="warning"
      title={`${t('cash.difference')} ${format.signedMoney(varianceCents)}`}
      message={varianceCents < 0 ? t('closeDay.cashShort') : t('closeDay.cashOver')}
    />
  );
}

interface CashCountCardProps {
  report: DayReport;
  countedCents: CountedCash;
  onChange: (countedCents: CountedCash) => void;
}

export function CashCountCard({ report, countedCents, onChange }: CashCountCardProps): ReactNode {
  const { t, format } = useLocale();
  const [input, setInput] = useState<CashCountInput>({ mode: 'total', totalText: '', pieceCounts: {} });
  const [isEditingFloat, setIsEditingFloat] = useState(false);

  function updateInput(changes: Partial<CashCountInput>): void {
    const newInput = { ...input, ...changes };
    setInput(newInput);
    onChange(computeCountedCash(newInput));
  }

  return (
    <Card title={t('closeDay.countTitle')} gap="md">
      <ExpectedCashRows report={report} />
      <Button label={t('cash.setFloat')} variant="plain" isCompact onPress={() => setIsEditingFloat(true)} />
      {isEditingFloat && <CashMoveSheet kind="float" onClose={() => setIsEditingFloat(false)} />}
      <Row role="radiogroup" aria-label={t('closeDay.countTitle')}>
        <Chip
          label={t('common.total')}
          isFlexible
          isSelected={input.mode === 'total'}
          onPress={() => updateInput({ mode: 'total' })}
        />
        <Chip
          label={t('closeDay.notesAndCoins')}
          isFlexible
          isSelected={input.mode === 'pieces'}
          onPress={() => updateInput({ mode: 'pieces' })}
        />
      </Row>
      {input.mode === 'total' ? (
        <TextField
          label={t('cash.counted')}
          kind="decimal"
          unit="€"
          hint={t('closeDay.skipHint')}
          value={input.totalText}
          onChangeText={(totalText) => updateInput({ totalText })}
          error={countedCents === 'invalid' ? t('fieldErrors.invalid_amount') : undefined}
        />
      ) : (
        <>
          <Row isWrapping>
            {DENOMINATIONS_CENTS.map((cents) => (
              <View key={cents} style={styles.denomination}>
                <TextField
                  label={format.shortMoney(cents)}
                  kind="integer"
                  placeholder="0"
                  maxLength={MAX_PIECE_COUNT_DIGITS}
                  value={input.pieceCounts[cents] ?? ''}
                  onChangeText={(text) =>
                    updateInput({ pieceCounts: { ...input.pieceCounts, [cents]: text.replace(/\D/g, '') } })
                  }
                />
              </View>
            ))}
          </Row>
          {typeof countedCents === 'number' && (
            <AmountRow label={t('cash.counted')} value={format.money(countedCents)} isStrong />
          )}
        </>
      )}
      {typeof countedCents === 'number' && (
        <VarianceNotice varianceCents={countedCents - report.expectedCashCents} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ denomination: { width: '30%', flexGrow: 1 } });
