import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { RoundButton } from '@/components/controls/round_button';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/stacks';
import { Notice } from '@/components/states/notice';
import { AppText } from '@/components/visuals/app_text';
import { useRateOrderMutation, type Order } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { formatCount } from '@/utils/text';

const STAR_COUNTS = [1, 2, 3, 4, 5];

export function RatingCard({ order }: { order: Order }): ReactElement {
  const { showError } = useFeedback();
  const [rateOrder, { isLoading }] = useRateOrderMutation();
  const [rating, setRating] = useState(0);
  if (order.rating !== null)
    return (
      <Notice
        tone="neutral"
        icon="star"
        message={`You gave this order ${formatCount(order.rating, 'star')}. Thank you!`}
      />
    );

  return (
    <Card gap="xs">
      <AppText variant="section" align="center">{`How was ${order.venue.name}?`}</AppText>
      <Row gap="none" justify="center">
        {STAR_COUNTS.map((starCount) => (
          <RoundButton
            key={starCount}
            icon={starCount <= rating ? 'star' : 'star-outline'}
            iconColor={starCount <= rating ? 'star' : 'outline'}
            label={formatCount(starCount, 'star')}
            variant="plain"
            size={50}
            onPress={() => setRating(starCount)}
          />
        ))}
      </Row>
      {rating > 0 && (
        <Button
          label="Send rating"
          variant="tonal"
          isBusy={isLoading}
          onPress={() => rateOrder({ id: order.id, body: { rating } }).unwrap().catch(showError)}
        />
      )}
    </Card>
  );
}
