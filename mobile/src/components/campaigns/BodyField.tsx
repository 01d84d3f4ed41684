import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { Button, Column, FormTextField, Row } from '../ui';
import { applyBodyFormat, type BodyFormat, type TextSelection } from './bodyFormatting';
import type { CampaignControl } from './campaignFormSchema';

const BODY_FORMATS: BodyFormat[] = ['bold', 'italic', 'list', 'link'];

export function BodyField({ control }: { control: CampaignControl }): ReactNode {
  const { t } = useLocale();
  const { field } = useController({ control, name: 'body' });
  const [selection, setSelection] = useState<TextSelection>({ start: Infinity, end: Infinity });
  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="body"
        label={t('campaigns.message')}
        multiline
        style={styles.body}
        onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
      />
      <Row gap="xs">
        {BODY_FORMATS.map((format) => (
          <Button
            key={format}
            label={t(`campaigns.formats.${format}`)}
            variant="tinted"
            tone="neutral"
            isCompact
            style={styles.format}
            onPress={() =>
              field.onChange(applyBodyFormat(field.value, selection, format, t('campaigns.sampleText')))
            }
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 170 },
  format: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
