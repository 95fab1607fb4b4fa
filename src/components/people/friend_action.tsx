import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { RoundButton } from '@/components/controls/round_button';
import { Row } from '@/components/layout/stacks';
import {
  useAcceptFriendRequestMutation,
  useDeleteFriendRequestMutation,
  useSendFriendRequestMutation,
  type Person,
} from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';

/** The next step towards a friendship with `person`: invite, withdraw, or answer. Nothing once they are friends. */
export function FriendAction({ person }: { person: Person }): ReactElement | null {
  const { showError } = useFeedback();
  const [sendRequest, { isLoading: isSending }] = useSendFriendRequestMutation();
  const [acceptRequest, { isLoading: isAccepting }] = useAcceptFriendRequestMutation();
  const [deleteRequest, { isLoading: isDeleting }] = useDeleteFriendRequestMutation();
  const { id: userId, name, relationship } = person;
  const removeRequest = (): Promise<unknown> => deleteRequest({ userId }).unwrap().catch(showError);

  if (relationship === 'none') {
    return (
      <Button
        label="Add friend"
        accessibilityLabel={`Add friend ${name}`}
        isCompact
        isBusy={isSending}
        onPress={() => sendRequest({ body: { userId } }).unwrap().catch(showError)}
      />
    );
  }
  if (relationship === 'outgoing') {
    return (
      <Button
        label="Withdraw"
        accessibilityLabel={`Withdraw request to ${name}`}
        variant="neutral"
        isCompact
        isBusy={isDeleting}
        onPress={removeRequest}
      />
    );
  }
  if (relationship !== 'incoming') return null;
  return (
    <Row gap="xs">
      <Button
        label="Accept"
        accessibilityLabel={`Accept ${name}`}
        isCompact
        isBusy={isAccepting}
        style={styles.accept}
        onPress={() => acceptRequest({ userId }).unwrap().catch(showError)}
      />
      <RoundButton
        icon="close"
        label={`Decline ${name}`}
        isDisabled={isDeleting || isAccepting}
        onPress={removeRequest}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ accept: { flexGrow: 1 } });
