import { joinParts, type CloseBlocker, type CloseRequest, type DayReport } from '@muselet/domain';
import { router } from 'expo-router';
import { Children, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import type { Action } from '../../hooks/useAction';
import { useIsTablet } from '../../hooks/useIsTablet';
import { describeAge } from '../../utils/descriptions';
import { RejectedSaleRow } from '../dayReport/RejectedSaleRow';
import { useRetireRegister } from '../registers/useRetireRegister';
import { Button, Column, ListCard, Notice, Row } from '../ui';

export type Acknowledgements = Pick<CloseRequest, 'acknowledgedDeviceIds' | 'acknowledgedRejectionDigests'>;

interface CloseBlockersProps {
  report: DayReport;
  blockers: readonly CloseBlocker[];
  acknowledgements: Acknowledgements;
  onAcknowledge: (acknowledgements: Acknowledgements) => void;
  onRefresh: () => Promise<unknown>;
}

function BlockerButton({ label, onPress }: { label: string; onPress: Action }): ReactNode {
  return <Button label={label} variant="white" tone="warning" isCompact onPress={onPress} />;
}

function BlockerActions({ children }: { children: ReactNode }): ReactNode {
  const isTablet = useIsTablet();
  if (Children.toArray(children).length === 0) return null;
  return isTablet ? <Row isWrapping>{children}</Row> : <Column>{children}</Column>;
}

function BlockerNotice({
  blocker,
  report,
  acknowledgements,
  onAcknowledge,
  onRefresh,
}: Omit<CloseBlockersProps, 'blockers'> & { blocker: CloseBlocker }): ReactNode {
  const { t } = useLocale();
  const { deviceId: ownDeviceId } = useShopRuntime();
  const confirmRetirement = useRetireRegister();

  function addAcknowledgements(key: keyof Acknowledgements, values: string[]): void {
    onAcknowledge({ ...acknowledgements, [key]: [...acknowledgements[key], ...values] });
  }

  if (blocker.code === 'totals_changed') return null;
  if (blocker.code === 'rejected_sales') {
    return (
      <Notice
        tone="warning"
        title={t('closeDay.rejectedTitle', { count: blocker.sales.length })}
        message={t('closeDay.rejectedMessage')}
      >
        <ListCard>
          {blocker.sales.map((sale) => (
            <RejectedSaleRow key={sale.digest} sale={sale} />
          ))}
        </ListCard>
        <BlockerActions>
          <BlockerButton
            label={t('closeDay.acknowledgeRejected')}
            onPress={() =>
              addAcknowledgements(
                'acknowledgedRejectionDigests',
                blocker.sales.map(({ digest }) => digest),
              )
            }
          />
        </BlockerActions>
      </Notice>
    );
  }

  const { deviceId, registerName: name } = blocker;
  const status = report.registers.find((register) => register.deviceId === deviceId);
  const retireButton = status?.isSilent && (
    <Button
      variant="plain"
      tone="danger"
      isCompact
      label={t('registers.retireNamed', { name })}
      onPress={() => confirmRetirement(status)}
    />
  );
  switch (blocker.code) {
    case 'parked_orders':
      return (
        <Notice
          tone="warning"
          icon="pause-circle"
          title={t('closeDay.parkedTitle', { count: blocker.count, name })}
          message={t('closeDay.parkedMessage', { count: blocker.count, name })}
        >
          <BlockerActions>
            {deviceId === ownDeviceId && (
              <BlockerButton
                label={t('closeDay.openParked')}
                onPress={() => router.dismissTo('/?sheet=parked')}
              />
            )}
            {retireButton}
          </BlockerActions>
        </Notice>
      );
    case 'unsynced_sales':
      return (
        <Notice
          tone="warning"
          icon="cloud-upload"
          title={t('closeDay.unsyncedTitle', { count: blocker.count, name })}
          message={t('closeDay.unsyncedMessage', { name })}
        >
          <BlockerActions>
            <BlockerButton label={t('closeDay.checkAgain')} onPress={onRefresh} />
            {retireButton}
          </BlockerActions>
        </Notice>
      );
    case 'device_unreachable':
      return (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={t('closeDay.silentTitle', { name })}
          message={t('closeDay.silentMessage', {
            age: describeAge(blocker.lastSeenAt, report.generatedAt, t),
          })}
        >
          <BlockerActions>
            <BlockerButton
              label={t('closeDay.closeWithout')}
              onPress={() => addAcknowledgements('acknowledgedDeviceIds', [deviceId])}
            />
            {retireButton}
          </BlockerActions>
        </Notice>
      );
  }
}

/** Names each reason why the day cannot be closed, with the action that clears it. */
export function CloseBlockers({ blockers, ...props }: CloseBlockersProps): ReactNode {
  return blockers.map((blocker) => (
    <BlockerNotice
      key={joinParts([blocker.code, 'deviceId' in blocker && blocker.deviceId])}
      blocker={blocker}
      {...props}
    />
  ));
}
