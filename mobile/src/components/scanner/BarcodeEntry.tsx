import { isBarcode, stripBarcodeSeparators } from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { Button, Card, Notice, ScrollBody, TextField } from '../ui';
import type { CameraAccess } from './useCameraAccess';

interface BarcodeEntryProps {
  access: CameraAccess;
  onSubmit: (barcode: string) => void;
}

/** Takes a typed barcode, and says why when the camera cannot be used. */
export function BarcodeEntry({ access, onSubmit }: BarcodeEntryProps): ReactNode {
  const { t } = useLocale();
  const { scanner } = useServices();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitText(): void {
    const barcode = stripBarcodeSeparators(text);
    setIsInvalid(!isBarcode(barcode));
    if (!isBarcode(barcode)) return;
    setText('');
    onSubmit(barcode);
  }

  return (
    <ScrollBody width="narrow">
      <Card gap="md">
        {access === 'denied' && (
          <Notice tone="warning" icon="videocam-off-outline" message={t('scanner.denied')}>
            <Button
              label={t('scanner.openSettings')}
              variant="white"
              tone="warning"
              isCompact
              onPress={() => scanner.openSettings()}
            />
          </Notice>
        )}
        {access === 'unavailable' && (
          <Notice tone="warning" icon="videocam-off-outline" message={t('scanner.unavailable')} />
        )}
        <TextField
          label={t('items.barcode')}
          kind="integer"
          autoFocus
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitText}
          blurOnSubmit={false}
          error={isInvalid ? t('fieldErrors.invalid_barcode') : undefined}
        />
        <Button label={t('scanner.find')} onPress={submitText} />
      </Card>
    </ScrollBody>
  );
}
