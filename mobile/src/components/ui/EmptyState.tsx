import { hasErrorCode } from '@muselet/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BOTTLE_DESIGNS } from '../../constants/bottles';
import { COLORS, RADIUS, SPACING, type Tone } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useAccent } from '../../context/SectionContext';
import type { Action } from '../../hooks/useAction';
import { describeError } from '../../utils/descriptions';
import { goBack } from '../../utils/navigation';
import { AppText } from './AppText';
import { Bottle } from './Bottle';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

interface EmptyStateProps {
  /** Without an icon, the artwork is three bottles. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

function Artwork({ icon, tone }: Pick<EmptyStateProps, 'icon' | 'tone'>): ReactNode {
  const { main, tint } = useAccent(tone);
  if (icon !== undefined) {
    return (
      <View style={[styles.disc, styles.iconDisc, { backgroundColor: tint }]}>
        <Icon name={icon} size={52} color={main} />
      </View>
    );
  }
  return (
    <View style={[styles.disc, { backgroundColor: tint }]}>
      <Row gap="xs" align="flex-end">
        <Bottle design={BOTTLE_DESIGNS.white} name="A" height={100} />
        <Bottle design={BOTTLE_DESIGNS.red} name="B" height={124} />
        <Bottle design={BOTTLE_DESIGNS.beer} name="C" height={100} />
      </Row>
    </View>
  );
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <Artwork icon={icon} tone={tone} />
      <Column gap="sm" style={styles.block}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText color={COLORS.textMuted} align="center">
          {message}
        </AppText>
      </Column>
      <Column gap="xs" style={styles.block}>
        {children}
      </Column>
    </ScrollView>
  );
}

export function NoResults({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage')}
    >
      {children}
    </EmptyState>
  );
}

export function NotFoundState(): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState icon="help-circle-outline" title={t('common.notFoundTitle')} message={t('errors.not_found')}>
      <Button label={t('common.back')} onPress={goBack} />
    </EmptyState>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: Action }): ReactNode {
  const { t } = useLocale();
  const isOffline = hasErrorCode(error, 'unreachable');
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={isOffline ? t('common.offlineTitle') : t('common.errorTitle')}
      message={describeError(error, t)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  disc: {
    width: 190,
    height: 190,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  iconDisc: { width: 120, height: 120 },
  block: { width: '100%', maxWidth: 330 },
});
