import type { Member } from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useRouteQuery } from '../../hooks/useShopQuery';
import {
  Avatar,
  Badge,
  Button,
  EmptyState,
  Footer,
  ListCard,
  ListRow,
  QueryContent,
  Screen,
  ScrollBody,
} from '../ui';
import { InvitationSheet, MemberSheet } from './MemberSheets';

export function StaffScreen(): ReactNode {
  const { t } = useLocale();
  const [isInviting, setIsInviting] = useState(false);
  const [editedMember, setEditedMember] = useState<Member | null>(null);
  return (
    <Screen section="register" title={t('staff.title')}>
      <QueryContent query={useRouteQuery('listMembers', {})}>
        {({ members }) => (
          <>
            <ScrollBody>
              <ListCard>
                {members.map((member) => (
                  <ListRow
                    key={member.id}
                    leading={<Avatar name={member.name} />}
                    title={member.name}
                    subtitle={member.email}
                    maxSubtitleLines={1}
                    badge={
                      <Badge
                        tone={member.role === 'owner' ? 'accent' : 'neutral'}
                        label={t(`common.roles.${member.role}`)}
                      />
                    }
                    hasChevron
                    onPress={() => setEditedMember(member)}
                  />
                ))}
              </ListCard>
              {members.length === 1 && (
                <EmptyState
                  icon="people-outline"
                  title={t('staff.aloneTitle')}
                  message={t('staff.aloneMessage')}
                />
              )}
            </ScrollBody>
            <Footer>
              <Button
                label={t('staff.invite')}
                icon="person-add-outline"
                onPress={() => setIsInviting(true)}
              />
            </Footer>
            {editedMember && (
              <MemberSheet
                member={editedMember}
                isLastOwner={members.every(({ id, role }) => id === editedMember.id || role !== 'owner')}
                onClose={() => setEditedMember(null)}
              />
            )}
          </>
        )}
      </QueryContent>
      {isInviting && <InvitationSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
