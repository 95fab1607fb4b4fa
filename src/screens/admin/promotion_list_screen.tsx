import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RoundButton } from '@/components/controls/round_button';
import { ToggleSwitch } from '@/components/controls/toggle_switch';
import { Screen } from '@/components/layout/screen';
import { PagedList } from '@/components/lists/paged_list';
import { describeDiscount } from '@/components/promotions/promotion_labels';
import { ListRow } from '@/components/rows/list_row';
import { StatusLine } from '@/components/rows/status_line';
import { EmptyState } from '@/components/states/empty_state';
import { IconBadge } from '@/components/visuals/icon_badge';
import { useUpdatePromotionMutation, type ManagedPromotion } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { useNow } from '@/hooks/use_now';
import { useManagedPromotionPagesInfiniteQuery } from '@/repositories/management_repository';
import { formatCount, joinFacts } from '@/utils/text';

function getStatusLabel(
  { isActive, startsAt, endsAt, maxRedemptions, redemptionCount }: ManagedPromotion,
  now: Date,
): string {
  if (!isActive) return 'Switched off';
  if (endsAt && new Date(endsAt) <= now) return 'Ended';
  if (maxRedemptions !== null && redemptionCount >= maxRedemptions) return 'Used up';
  return startsAt && new Date(startsAt) > now ? 'Scheduled' : 'Live';
}

function PromotionTile({ promotion, now }: { promotion: ManagedPromotion; now: Date }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { showError } = useFeedback();
  const [updatePromotion] = useUpdatePromotionMutation();
  const { id, code } = promotion;
  const statusLabel = getStatusLabel(promotion, now);
  return (
    <ListRow
      variant="tile"
      leading={promotion.studentOnly ? <IconBadge icon="school" tone="student" /> : <IconBadge icon="pricetag" />}
      title={promotion.title}
      subtitle={joinFacts(
        code,
        describeDiscount(promotion, formatMoney),
        formatCount(promotion.redemptionCount, 'use'),
      )}
      trailing={
        <ToggleSwitch
          label={`${code} is switched on`}
          isOn={promotion.isActive}
          onChange={(isActive) => void updatePromotion({ id, body: { isActive } }).unwrap().catch(showError)}
        />
      }
      onPress={() => router.push(`/admin/promotions/${id}`)}
    >
      <StatusLine label={statusLabel} color={statusLabel === 'Live' ? 'success' : 'secondaryText'} />
    </ListRow>
  );
}

export function PromotionListScreen(): ReactElement {
  const now = useNow();
  const createAction = { label: 'Create a promotion', onPress: () => router.push('/admin/promotions/new') };
  return (
    <Screen
      title="Promotions"
      actions={<RoundButton icon="add" label="New promotion" variant="primary" onPress={createAction.onPress} />}
    >
      <PagedList
        query={useManagedPromotionPagesInfiniteQuery()}
        renderItem={(promotion) => <PromotionTile promotion={promotion} now={now} />}
        emptyState={
          <EmptyState
            illustration="partyPopper"
            title="No promotions yet"
            hint="Live promotions appear on Home for everyone who can use them."
            action={createAction}
          />
        }
      />
    </Screen>
  );
}
