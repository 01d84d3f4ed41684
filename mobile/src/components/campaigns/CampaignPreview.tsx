import { HEALTH_NOTICE, parseCampaignBody, type CampaignFields } from '@muselet/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SECTION_ACCENTS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useShop } from '../../context/ShopContext';
import { AppText, Caption, Card, Divider, Row } from '../ui';

/** The message as a customer's mail app shows it. */
export function CampaignPreview({ subject, body }: Pick<CampaignFields, 'subject' | 'body'>): ReactNode {
  const { t } = useLocale();
  return (
    <Card gap="md">
      <AppText variant="bodyStrong">{subject || t('campaigns.subject')}</AppText>
      <View style={styles.band}>
        <AppText variant="heading" color={COLORS.onColor}>
          {useShop().name}
        </AppText>
      </View>
      {parseCampaignBody(body).map(({ marker, spans }, paragraphIndex) => (
        <Row key={paragraphIndex} align="flex-start" style={marker !== null && styles.listItem}>
          {marker !== null && <AppText style={styles.text}>{marker}</AppText>}
          <AppText isFlexible>
            {spans.map(({ text, isBold, isItalic, isLink }, spanIndex) => (
              <AppText
                key={spanIndex}
                style={[styles.text, isBold && styles.bold, isItalic && styles.italic, isLink && styles.link]}
              >
                {text}
              </AppText>
            ))}
          </AppText>
        </Row>
      ))}
      <Divider />
      <Caption variant="small" align="center">
        {HEALTH_NOTICE}.{'\n'}
        <Caption variant="small" style={styles.link}>
          {t('campaigns.unsubscribe')}
        </Caption>
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  band: { padding: SPACING.lg, borderRadius: RADIUS.sm, backgroundColor: SECTION_ACCENTS.register.main },
  listItem: { marginVertical: -SPACING.xs, paddingLeft: SPACING.sm },
  // Mail apps use the system's font, which also has real bold and italic faces.
  text: { fontFamily: 'System' },
  bold: { fontWeight: 'bold' },
  italic: { fontStyle: 'italic' },
  link: { textDecorationLine: 'underline' },
});
