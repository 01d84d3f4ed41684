import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, type Tone } from '../../constants/theme';
import { useAccent } from '../../context/SectionContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

export const ICONS_BY_TONE: Record<Tone, IconName> = {
  accent: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Buttons that act on the notice. */
  children?: ReactNode;
}

export function Notice({ tone = 'accent', icon, title, message, children }: NoticeProps): ReactNode {
  const { main, tint } = useAccent(tone);
  return (
    <Column
      gap="sm"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Row align="flex-start">
        <Icon name={icon ?? ICONS_BY_TONE[tone]} color={main} />
        <Column isFlexible style={styles.text}>
          {title !== undefined && (
            <AppText variant="bodyStrong" color={main}>
              {title}
            </AppText>
          )}
          {message !== undefined && (
            <AppText variant="caption" color={main}>
              {message}
            </AppText>
          )}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.md },
  text: { alignSelf: 'center' },
});
