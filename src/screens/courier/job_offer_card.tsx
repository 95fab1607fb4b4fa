import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/stacks';
import { formatMinutesUntil } from '@/components/orders/order_labels';
import { ListRow, THUMBNAIL_STYLE } from '@/components/rows/list_row';
import { StatusLine } from '@/components/rows/status_line';
import { Picture } from '@/components/visuals/picture';
import { Tag } from '@/components/visuals/tag';
import { useAssignOrderMutation, type JobOffer } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { useNow } from '@/hooks/use_now';
import { formatDistance } from '@/lib/format/distance_format';
import { formatCount, joinFacts } from '@/utils/text';

export function JobOfferCard({ offer, canTake }: { offer: JobOffer; canTake: boolean }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const now = useNow();
  const { showError } = useFeedback();
  const [assignOrder, { isLoading }] = useAssignOrderMutation();
  const { isReady, preparationDueAt } = offer;
  return (
    <Card>
      <ListRow
        leading={<Picture url={offer.venueCoverUrl} style={THUMBNAIL_STYLE} />}
        title={offer.venueName}
        subtitle={joinFacts(offer.venueAddressLine, formatCount(offer.itemCount, 'item'))}
      >
        <StatusLine
          label={isReady || !preparationDueAt ? 'Ready now' : `Ready in ${formatMinutesUntil(preparationDueAt, now)}`}
          color={isReady ? 'success' : 'primary'}
        />
      </ListRow>
      <Row gap="xs" isWrapping>
        <Tag tone="primary" icon="storefront" label={`${formatDistance(offer.pickupDistanceMeters)} to pickup`} />
        <Tag tone="primary" icon="home" label={`${formatDistance(offer.deliveryDistanceMeters)} to the door`} />
        <Tag tone="success" icon="cash" label={offer.cashDue > 0 ? `Collect ${formatMoney(offer.cashDue)}` : 'Paid'} />
        {offer.isAddressApproximate && <Tag tone="error" icon="location" label="Approximate address" />}
      </Row>
      <Button
        label={canTake ? 'Take this delivery' : 'Finish a delivery first'}
        isDisabled={!canTake}
        isBusy={isLoading}
        onPress={() => assignOrder({ id: offer.orderId }).unwrap().catch(showError)}
      />
    </Card>
  );
}
