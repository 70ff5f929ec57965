import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Button, Group, Modal, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { requestReinstall } from '../controls/reinstall';
import { activityStore, switchStore } from '../controls/stores';
import { DEFAULT_SWITCHES } from '../controls/switches';
import { resetDemo } from './panelApi';

export function ResetDemoButton(): ReactElement {
  const queryClient = useQueryClient();
  const [isOpen, { open, close }] = useDisclosure();
  const reset = useMutation({
    mutationFn: resetDemo,
    // The phone is wiped first, so that it makes no request with a revoked token.
    onMutate() {
      switchStore.setState(DEFAULT_SWITCHES);
      activityStore.setState({ activities: [] });
      requestReinstall();
    },
    async onSuccess() {
      await queryClient.invalidateQueries();
      close();
    },
  });
  return (
    <>
      <Button
        variant="default"
        flex="none"
        leftSection={<FontAwesomeIcon icon={faRotateLeft} />}
        onClick={open}
      >
        Reset demo
      </Button>
      <Modal opened={isOpen} title="Reset the demo?" centered onClose={close}>
        <Text size="sm">
          The demo company and its jobs return to their first state, and this
          phone is wiped and unlinked.
        </Text>
        {reset.error && (
          <Text role="alert" size="sm" c="red" mt="xs">
            The reset failed: {reset.error.message}
          </Text>
        )}
        <Group justify="flex-end" mt="lg">
          <Button variant="default" onClick={close}>
            Cancel
          </Button>
          <Button loading={reset.isPending} onClick={() => reset.mutate()}>
            Reset
          </Button>
        </Group>
      </Modal>
    </>
  );
}
