import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Column, Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { Icon, type IconName } from '@/components/visuals/icon';
import type { ColorName } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { useErrorFormatter } from '@/hooks/use_error_formatter';
import { messageDequeued, queuedMessageChanged, type OutboxMessage } from '@/store/outbox_slice';

export function StatusCaption({
  label,
  icon,
  iconColor = 'secondaryText',
}: {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
}): ReactElement {
  return (
    <Row gap="xs">
      <AppText variant="caption">{label}</AppText>
      {icon && <Icon name={icon} size={14} color={iconColor} />}
    </Row>
  );
}

/** Says why a message is still in the outbox, and offers a retry when it was refused. */
export function QueuedStatus({ queued: { clientMessageId, error } }: { queued: OutboxMessage }): ReactElement {
  const dispatch = useAppDispatch();
  const formatError = useErrorFormatter();
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  if (!error) return <StatusCaption label={isOnline ? 'Sending' : 'Waiting for a connection'} icon="time-outline" />;
  return (
    <Column gap="xs" align="flex-end">
      <AppText variant="caption" color="error" align="right" role="alert">
        {`Not sent. ${formatError(error)}`}
      </AppText>
      <Row>
        <Button label="Delete" variant="text" isCompact onPress={() => dispatch(messageDequeued(clientMessageId))} />
        <Button
          label="Retry"
          icon="refresh"
          variant="tonal"
          isCompact
          onPress={() => dispatch(queuedMessageChanged({ clientMessageId, error: undefined }))}
        />
      </Row>
    </Column>
  );
}
