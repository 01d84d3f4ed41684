import { zodResolver } from '@hookform/resolvers/zod';
import { registerNameSchema, type DayReport } from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useIsOwner, useShopRuntime } from '../../context/ShopContext';
import { useAction } from '../../hooks/useAction';
import { ignoreError } from '../../services/appError';
import { describeError } from '../../utils/descriptions';
import { AppText, Button, Column, FieldError, FormTextField, Sheet } from '../ui';

/** Returns `baseName`, numbered from 2 if an active register already has it. */
function suggestName(baseName: string, report: DayReport | null): string {
  const takenNames =
    report?.registers.filter(({ retiredAt }) => retiredAt === null).map(({ name }) => name) ?? [];
  const candidates = [baseName, ...takenNames.map((_name, index) => `${baseName} ${index + 2}`)];
  return candidates.find((name) => !takenNames.includes(name)) ?? baseName;
}

/** Asks whether this device sells. Only a register holds receipt numbers, and only a register can block a close. */
export function RegisterSetupSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const { register, sync, snapshots } = useShopRuntime();
  const isOwner = useIsOwner();
  const assignment = useStore(register.store, (state) => state.assignment);
  const storedReport = useStore(snapshots.dayReport, ({ report }) => report);
  const suggestedName = assignment?.name ?? suggestName(t('registers.suggestedName'), storedReport);
  const { control, handleSubmit } = useForm({
    values: { name: suggestedName },
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(z.object({ name: registerNameSchema })),
  });
  const [error, setError] = useState<unknown>(null);

  async function activateRegister(name: string): Promise<void> {
    // The suggestion may have been made before the shop's other registers were known.
    const isSuggested = assignment === null && name === suggestedName;
    const finalName = isSuggested
      ? suggestName(t('registers.suggestedName'), await snapshots.fetchDayReport())
      : name;
    await sync.runExclusively(() => register.activate(finalName));
  }

  const { runAction: submitForm, isPending } = useAction(
    handleSubmit(({ name }) => activateRegister(name).then(onClose, setError)),
  );

  function declineSelling(): void {
    register.store.save({ hasChosenUse: true }).catch(ignoreError);
    onClose();
  }

  return (
    <Sheet title={t('registers.setupTitle')} onClose={declineSelling}>
      <AppText color={COLORS.textMuted}>
        {assignment?.isRetired ? t('registers.setupRetired') : t('registers.setupMessage')}
      </AppText>
      <FormTextField control={control} name="name" label={t('registers.name')} onSubmitEditing={submitForm} />
      {error !== null && <FieldError message={describeError(error, t)} />}
      <Column gap="xs">
        <Button label={t('registers.sellHere')} isBusy={isPending} onPress={submitForm} />
        {isOwner && (
          <Button label={t('registers.backOfficeOnly')} variant="plain" isCompact onPress={declineSelling} />
        )}
      </Column>
    </Sheet>
  );
}
