import {
  countUnsyncedRecords,
  joinParts,
  registerNameSchema,
  subtractRanges,
  type NumberRange,
  type RegisterStatus,
  type VoidedRange,
} from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useNow } from '../../hooks/useNow';
import { useRouteMutation } from '../../hooks/useShopQuery';
import { describeAge } from '../../utils/descriptions';
import type { Formatters } from '../../utils/formatters';
import { AmountRow, AppText, Button, Caption, Card, Column, IconTile, PromptSheet, Row } from '../ui';
import { RegisterStatusBadge } from './RegisterStatusBadge';
import { useRetireRegister } from './useRetireRegister';

const MAX_LISTED_RANGES = 4;

/** Registers that sell side by side collect hundreds of alternating blocks over the years. */
function describeLatestRanges(ranges: readonly NumberRange[], format: Formatters): string {
  const lines = ranges.slice(-MAX_LISTED_RANGES).map((range) => format.ranges([range]));
  return joinParts([ranges.length > MAX_LISTED_RANGES && '…', ...lines], '\n');
}

export function RegisterCard({
  status,
  voidedRanges,
}: {
  status: RegisterStatus;
  voidedRanges: VoidedRange[];
}): ReactNode {
  const { t, format } = useLocale();
  const now = useNow();
  const isCompact = useIsCompact();
  const sendMutation = useRouteMutation();
  const confirmRetirement = useRetireRegister();
  const isThisDevice = useShopRuntime().deviceId === status.deviceId;
  const [isRenaming, setIsRenaming] = useState(false);
  const isActive = status.retiredAt === null;
  const numberGroups = [
    {
      label: t('registers.usedNumbers'),
      ranges: subtractRanges(status.numberRanges, [...status.reservedRanges, ...voidedRanges]),
    },
    { label: t('registers.reservedNumbers'), ranges: status.reservedRanges },
    { label: t('registers.voidedNumbers'), ranges: voidedRanges },
  ].filter(({ ranges }) => ranges.length > 0);

  return (
    <Card gap="md">
      <Row gap="md">
        {!isCompact && <IconTile icon="calculator-outline" tone={isActive ? 'accent' : 'neutral'} />}
        <Column isFlexible>
          <AppText variant="button" role="heading">
            {status.name}
          </AppText>
          <Caption>
            {isThisDevice
              ? t('registers.thisDevice')
              : t('registers.lastSeen', { time: describeAge(status.lastSeenAt, now, t) })}
          </Caption>
        </Column>
        <RegisterStatusBadge status={status} />
      </Row>
      <Column gap="xs">
        {isActive && (
          <AmountRow
            label={t('registers.pendingSales')}
            value={format.integer(countUnsyncedRecords(status))}
          />
        )}
        {isActive && (
          <AmountRow label={t('register.parkedOrders')} value={format.integer(status.parkedOrderCount)} />
        )}
        {numberGroups.map(({ label, ranges }) => (
          <AmountRow key={label} label={label} value={describeLatestRanges(ranges, format)} />
        ))}
      </Column>
      {isActive && (
        <Row>
          <Button
            label={t('common.rename')}
            variant="tinted"
            tone="neutral"
            isCompact
            isFlexible
            onPress={() => setIsRenaming(true)}
          />
          <Button
            label={t('registers.retire')}
            variant="tinted"
            tone="danger"
            isCompact
            isFlexible
            onPress={() => confirmRetirement(status)}
          />
        </Row>
      )}
      {isRenaming && (
        <PromptSheet
          title={t('common.rename')}
          field={{ label: t('registers.name') }}
          initialText={status.name}
          schema={registerNameSchema}
          submitLabel={t('common.save')}
          onSubmit={(name) => sendMutation('renameRegister', { deviceId: status.deviceId, name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}
