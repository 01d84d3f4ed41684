import { ApiError, type CampaignFields } from '@muselet/domain';
import { router } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useGuardedForm } from '../../hooks/useGuardedForm';
import { useRouteMutation } from '../../hooks/useShopQuery';
import { goBack } from '../../utils/navigation';
import {
  Button,
  Card,
  Footer,
  FormTextField,
  requestConfirmation,
  Row,
  ScrollBody,
  SectionTitle,
  showToast,
  TwoColumns,
} from '../ui';
import { BodyField } from './BodyField';
import { campaignFormSchema, toCampaignFormValues, type CampaignControl } from './campaignFormSchema';
import { CampaignPreview } from './CampaignPreview';
import { SegmentCard } from './SegmentCard';

function LivePreview({ control }: { control: CampaignControl }): ReactNode {
  const { t } = useLocale();
  const [subject, body] = useWatch({ control, name: ['subject', 'body'] });
  return (
    <View>
      <SectionTitle>{t('campaigns.preview')}</SectionTitle>
      <CampaignPreview subject={subject} body={useDeferredValue(body)} />
    </View>
  );
}

export function CampaignEditor({
  id,
  initialFields,
  isSaved,
}: {
  id: string;
  initialFields: CampaignFields;
  isSaved?: boolean;
}): ReactNode {
  const { t, format } = useLocale();
  const { api, profile } = useShopRuntime();
  const sendMutation = useRouteMutation();
  const { control, handleSubmit, liftGuard } = useGuardedForm(
    campaignFormSchema,
    toCampaignFormValues(initialFields, format),
  );

  async function saveDraft(fields: CampaignFields): Promise<void> {
    await sendMutation('saveCampaign', { ...fields, id });
    showToast({ message: t('campaigns.draftSaved') });
    liftGuard();
    goBack();
  }

  async function deleteDraft(): Promise<void> {
    const request = {
      title: t('campaigns.deleteTitle'),
      message: t('campaigns.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (!(await requestConfirmation(request))) return;
    await api.request('deleteCampaign', { id });
    liftGuard();
    goBack();
  }

  async function sendTest(fields: CampaignFields): Promise<void> {
    await api.request('sendTestMessage', fields);
    showToast({ message: t('campaigns.testSent', { email: profile.getState().member.email }) });
  }

  async function sendCampaign(fields: CampaignFields): Promise<void> {
    const { recipientCount: count } = await api.request('countRecipients', fields);
    if (count === 0) throw new ApiError('no_recipients', 'The segment is empty');
    const request = {
      title: t('campaigns.sendTitle', { count }),
      message: t('campaigns.sendMessage', { subject: fields.subject }),
      confirmLabel: t('common.send'),
    };
    if (!(await requestConfirmation({ ...request, section: 'customers' }))) return;
    await api.request('saveCampaign', { ...fields, id });
    await api.request('sendCampaign', { id });
    liftGuard();
    router.replace(`/campaigns/${id}`);
  }

  return (
    <>
      <ScrollBody width="wide">
        <TwoColumns
          first={
            <>
              <Card gap="md">
                <FormTextField control={control} name="subject" label={t('campaigns.subject')} />
                <BodyField control={control} />
              </Card>
              <SegmentCard control={control} />
            </>
          }
          second={
            <>
              <LivePreview control={control} />
              <Button
                label={t('campaigns.sendTest')}
                icon="mail-outline"
                variant="tinted"
                onPress={handleSubmit(sendTest)}
              />
              {isSaved && (
                <Button label={t('common.delete')} variant="plain" tone="danger" onPress={deleteDraft} />
              )}
            </>
          }
        />
      </ScrollBody>
      <Footer width="wide">
        <Row>
          <Button
            label={t('campaigns.saveDraft')}
            variant="tinted"
            isFlexible
            onPress={handleSubmit(saveDraft)}
          />
          <Button label={t('common.send')} icon="send" isFlexible onPress={handleSubmit(sendCampaign)} />
        </Row>
      </Footer>
    </>
  );
}
