import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { ActionIcon, Button, Group, Menu } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Member, useResendInvitation } from '../../api/members';
import { useToast } from '../../hooks/useToast';

export interface MemberAction {
  type: 'createLinkCode' | 'edit' | 'remove';
  member: Member;
}

interface MemberActionsProps {
  member: Member;
  onAction: (action: MemberAction) => void;
}

export function MemberActions({
  member,
  onAction,
}: MemberActionsProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const invitation = useResendInvitation(member.id);
  const [pendingType, setPendingType] = useState<MemberAction['type']>();
  const { name, email } = member;

  // A closing menu focuses its button, so a dialog must open after that.
  function startPendingAction(): void {
    if (pendingType) {
      onAction({ type: pendingType, member });
      setPendingType(undefined);
    }
  }

  function resendInvitation(): void {
    invitation.mutate(undefined, {
      onSuccess: () =>
        toast.showSuccess(t('members.invitationSent', { email })),
      onError: toast.showError,
    });
  }

  return (
    <Group gap="xs" wrap="nowrap" w="max-content">
      <Button
        variant="light"
        size="sm"
        px="md"
        aria-label={t('members.linkCodeFor', { name })}
        onClick={() => onAction({ type: 'createLinkCode', member })}
      >
        {t('members.linkCode')}
      </Button>
      <Menu
        position="bottom-end"
        width={208}
        onExitTransitionEnd={startPendingAction}
      >
        <Menu.Target>
          <ActionIcon
            variant="subtle"
            color="neutral"
            size="input-sm"
            aria-label={t('members.actionsFor', { name })}
          >
            <FontAwesomeIcon icon={faEllipsis} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item
            leftSection={<FontAwesomeIcon icon={faPen} size="sm" />}
            onClick={() => setPendingType('edit')}
          >
            {t('common.edit')}
          </Menu.Item>
          {member.isInvitationPending && (
            <Menu.Item
              leftSection={<FontAwesomeIcon icon={faEnvelope} size="sm" />}
              onClick={resendInvitation}
            >
              {t('members.resendInvitation')}
            </Menu.Item>
          )}
          <Menu.Item
            c="error"
            leftSection={<FontAwesomeIcon icon={faTrash} size="sm" />}
            onClick={() => setPendingType('remove')}
          >
            {t('members.remove.action')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
    </Group>
  );
}
