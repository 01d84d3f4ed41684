import type { ReactNode } from 'react';
import { COLORS } from '../../constants/theme';
import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isFlexible?: boolean;
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
      <Icon name="alert-circle" size={18} color={COLORS.danger} />
      <AppText variant="caption" color={COLORS.danger} isFlexible>
        {message}
      </AppText>
    </Row>
  );
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  isFlexible,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs" isFlexible={isFlexible}>
      <AppText variant="label" color={COLORS.textMuted}>
        {label}
      </AppText>
      {children}
      {error === undefined ? hint !== undefined && <Caption>{hint}</Caption> : <FieldError message={error} />}
    </Column>
  );
}
