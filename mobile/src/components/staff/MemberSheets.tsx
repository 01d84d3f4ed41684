import { zodResolver } from '@hookform/resolvers/zod';
import { memberSchema, roleSchema, type Member, type Role } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useLocale } from '../../context/LocaleContext';
import { useRouteMutation } from '../../hooks/useShopQuery';
import {
  Button,
  Caption,
  Column,
  FormSheet,
  FormTextField,
  Notice,
  requestConfirmation,
  Row,
  SelectField,
  showToast,
} from '../ui';

const invitationFormSchema = memberSchema.pick({ email: true, role: true });
const memberFormSchema = memberSchema.pick({ name: true, role: true });

function RoleChoice({ value, onChange }: { value: Role; onChange: (role: Role) => void }): ReactNode {
  const { t } = useLocale();
  return (
    <Column gap="xs">
      <SelectField
        label={t('staff.role')}
        options={roleSchema.options.map((role) => ({ value: role, label: t(`common.roles.${role}`) }))}
        value={value}
        onChange={onChange}
      />
      <Caption>{t(`staff.roleHints.${value}`)}</Caption>
    </Column>
  );
}

export function InvitationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t, language } = useLocale();
  const sendMutation = useRouteMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: '', role: 'cashier' as const },
    resolver: zodResolver(invitationFormSchema),
  });
  const { field: roleField } = useController({ control, name: 'role' });

  async function inviteMember(fields: Pick<Member, 'email' | 'role'>): Promise<void> {
    await sendMutation('inviteMember', { ...fields, language });
    showToast({ message: t('staff.invited', { email: fields.email }) });
    onClose();
  }

  return (
    <FormSheet control={control} title={t('staff.invite')} onClose={onClose}>
      <FormTextField control={control} name="email" kind="email" label={t('common.email')} autoFocus />
      <RoleChoice value={roleField.value} onChange={roleField.onChange} />
      <Button label={t('staff.sendInvitation')} onPress={handleSubmit(inviteMember)} />
    </FormSheet>
  );
}

interface MemberSheetProps {
  member: Member;
  isLastOwner: boolean;
  onClose: () => void;
}

export function MemberSheet({
  member: { id, name, email, role },
  isLastOwner,
  onClose,
}: MemberSheetProps): ReactNode {
  const { t } = useLocale();
  const sendMutation = useRouteMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: { name, role },
    resolver: zodResolver(memberFormSchema),
  });
  const { field: roleField } = useController({ control, name: 'role' });

  async function removeMember(): Promise<void> {
    const request = {
      title: t('staff.removeTitle', { name }),
      message: t('staff.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    if (await requestConfirmation(request)) await sendMutation('removeMember', { id }).then(onClose);
  }

  return (
    <FormSheet control={control} title={name} subtitle={email} onClose={onClose}>
      <FormTextField control={control} name="name" kind="name" label={t('staff.receiptName')} />
      {isLastOwner ? (
        <Notice tone="neutral" message={t('staff.lastOwner')} />
      ) : (
        <RoleChoice value={roleField.value} onChange={roleField.onChange} />
      )}
      <Row>
        {!isLastOwner && (
          <Button label={t('common.remove')} variant="tinted" tone="danger" onPress={removeMember} />
        )}
        <Button
          label={t('common.save')}
          isFlexible
          onPress={handleSubmit((fields) => sendMutation('updateMember', { ...fields, id }).then(onClose))}
        />
      </Row>
    </FormSheet>
  );
}
