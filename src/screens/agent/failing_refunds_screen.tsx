import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { Row } from '@/components/layout/stacks';
import { PagedList } from '@/components/lists/paged_list';
import { ListRow } from '@/components/rows/list_row';
import { EmptyState } from '@/components/states/empty_state';
import { Notice } from '@/components/states/notice';
import { AppText } from '@/components/visuals/app_text';
import { IconBadge } from '@/components/visuals/icon_badge';
import { useSettleRefundMutation, type FailingRefund } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { useNow } from '@/hooks/use_now';
import { formatElapsedTime } from '@/lib/format/date_format';
import { useFailingRefundPagesInfiniteQuery } from '@/repositories/agent_repository';
import { formatCount, joinFacts } from '@/utils/text';

/** PayPal names its reason with a code such as `REFUND_TIME_LIMIT_EXCEEDED`. */
function describeRefusal(issueCode: string): string {
  return `PayPal refused it: ${issueCode.toLowerCase().replaceAll('_', ' ')}.`;
}

function FailingRefundCard({ refund, now }: { refund: FailingRefund; now: Date }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { requestConfirmation, showError, showMessage } = useFeedback();
  const [settleRefund, { isLoading }] = useSettleRefundMutation();
  const { id, amount, payerName, orderId, userId, failureCount, lastFailure, canSettle } = refund;

  async function settleWithConsent(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Pay ${formatMoney(amount)} into the wallet?`,
      message: `${payerName} gets it at once, and we stop asking PayPal.`,
      confirmLabel: 'Pay it now',
    });
    if (isConfirmed)
      await settleRefund({ id })
        .unwrap()
        .then(() => showMessage('Paid into the wallet'), showError);
  }

  return (
    <Card>
      <ListRow
        leading={<IconBadge icon="alert" tone="error" />}
        title={`${formatMoney(amount)} to ${payerName}`}
        subtitle={joinFacts(formatCount(failureCount, 'failed attempt'), formatElapsedTime(refund.createdAt, now))}
      />
      {canSettle && lastFailure !== null && <AppText variant="secondary">{describeRefusal(lastFailure)}</AppText>}
      {!canSettle && <Notice message="PayPal may still pay this one, so it can't go to the wallet yet." />}
      <Row justify="flex-end" isWrapping>
        <Button
          label={orderId ? 'View order' : 'View customer'}
          variant="neutral"
          isCompact
          onPress={() => router.push(orderId ? `/agent/orders/${orderId}` : `/agent/users/${userId}`)}
        />
        {canSettle && <Button label="Pay to wallet" isCompact isBusy={isLoading} onPress={settleWithConsent} />}
      </Row>
    </Card>
  );
}

export function FailingRefundsScreen(): ReactElement {
  const now = useNow();
  return (
    <Screen title="Failing refunds">
      <PagedList
        query={useFailingRefundPagesInfiniteQuery()}
        renderItem={(refund) => <FailingRefundCard key={refund.id} refund={refund} now={now} />}
        emptyState={
          <EmptyState
            illustration="purse"
            title="No refund is stuck"
            hint="One that PayPal refuses appears here, so that you can pay it into the wallet."
          />
        }
      />
    </Screen>
  );
}
