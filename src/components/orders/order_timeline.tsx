import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/stacks';
import { MotionView, type Motion } from '@/components/motion/motion_view';
import { AppText } from '@/components/visuals/app_text';
import { Icon } from '@/components/visuals/icon';
import type { OrderMode, OrderStatus, TimelineEntry } from '@/generated/api';
import { createThemedStyles } from '@/hooks/use_theme';
import { formatTime } from '@/lib/format/date_format';
import { APPEARANCE_BY_STATUS, isOrderAborted } from './order_labels';

const MARKER_SIZE = 22;
const FILL_MOTION: Motion = { transitionProperty: 'height', transitionDuration: '300ms' };

const EXPECTED_STATUSES: Record<OrderMode, OrderStatus[]> = {
  delivery: ['placed', 'accepted', 'preparing', 'ready', 'on_the_way', 'delivered'],
  pickup: ['placed', 'accepted', 'preparing', 'ready', 'picked_up'],
};

/** A status that was reached at `createdAt`, or that is still to come. */
type Step = Pick<TimelineEntry, 'status'> & Partial<TimelineEntry>;

function listSteps(timeline: TimelineEntry[], mode: OrderMode): Step[] {
  if (timeline.some(isOrderAborted)) return timeline;
  const upcomingStatuses = EXPECTED_STATUSES[mode].filter(
    (status) => !timeline.some((entry) => entry.status === status),
  );
  return [...timeline, ...upcomingStatuses.map((status) => ({ status }))];
}

function StepConnector({ isReached }: { isReached: boolean }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.connector}>
      <MotionView motion={FILL_MOTION} style={[styles.connectorFill, { height: isReached ? '100%' : '0%' }]} />
    </View>
  );
}

function StepMarker({ step }: { step: Step }): ReactElement {
  if (!step.createdAt) return <Icon name="ellipse-outline" size={MARKER_SIZE} color="outline" />;
  if (isOrderAborted(step)) return <Icon name="close-circle" size={MARKER_SIZE} color="error" />;
  return <Icon name="checkmark-circle" size={MARKER_SIZE} color="brand" />;
}

interface OrderTimelineProps {
  timeline: TimelineEntry[];
  mode: OrderMode;
  timeZone: string;
}

export const OrderTimeline = memo(function OrderTimeline({
  timeline,
  mode,
  timeZone,
}: OrderTimelineProps): ReactElement {
  return (
    <Card gap="none" role="list" aria-label="Order progress">
      {listSteps(timeline, mode).map((step, index) => (
        <View key={step.status} role="listitem">
          {index > 0 && <StepConnector isReached={step.createdAt !== undefined} />}
          <Row gap="md">
            <StepMarker step={step} />
            <AppText
              variant={index === timeline.length - 1 ? 'rowTitle' : 'body'}
              color={step.createdAt ? 'text' : 'secondaryText'}
              isFlexible
            >
              {APPEARANCE_BY_STATUS[step.status].label}
            </AppText>
            {step.createdAt !== undefined && (
              <AppText variant="secondary" isTabular>
                {formatTime(step.createdAt, timeZone)}
              </AppText>
            )}
          </Row>
        </View>
      ))}
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  connector: { width: 2, height: 12, marginLeft: MARKER_SIZE / 2 - 1, backgroundColor: colors.divider },
  connectorFill: { backgroundColor: colors.brand },
}));
