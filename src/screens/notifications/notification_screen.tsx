import { router, useIsFocused, type Href } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { PagedList } from '@/components/lists/paged_list';
import { PushPrompt } from '@/components/notifications/push_prompt';
import { ActivityRow } from '@/components/rows/activity_row';
import { EmptyState } from '@/components/states/empty_state';
import { RowsSkeleton } from '@/components/states/skeleton';
import type { IconName } from '@/components/visuals/icon';
import { IconBadge } from '@/components/visuals/icon_badge';
import type { ToneName } from '@/constants/theme';
import { useMarkNotificationsReadMutation, type NotificationKind, type UserNotification } from '@/generated/api';
import { useIsAppActive } from '@/hooks/use_is_app_active';
import { useNow } from '@/hooks/use_now';
import { formatElapsedTime } from '@/lib/format/date_format';
import { useNotificationPagesInfiniteQuery } from '@/repositories/notification_repository';
import { flattenPages } from '@/repositories/paging';

const BADGE_BY_KIND: Record<NotificationKind, { icon: IconName; tone: ToneName }> = {
  order: { icon: 'bag-handle', tone: 'primary' },
  staff_order: { icon: 'fast-food', tone: 'primary' },
  courier_job: { icon: 'bicycle', tone: 'success' },
  friend: { icon: 'person-add', tone: 'student' },
  split: { icon: 'pie-chart', tone: 'primary' },
  booking: { icon: 'calendar', tone: 'primary' },
  wallet: { icon: 'wallet', tone: 'success' },
  student: { icon: 'school', tone: 'student' },
  support: { icon: 'headset', tone: 'neutral' },
  message: { icon: 'chatbubble', tone: 'neutral' },
  call: { icon: 'videocam', tone: 'success' },
  missed_call: { icon: 'videocam', tone: 'error' },
};

/** Marks the notifications in view as read. Returns the ids that were unread, which stay highlighted for this visit. */
function useNewNotificationIds(notifications: UserNotification[]): string[] {
  const [markRead] = useMarkNotificationsReadMutation();
  const [newIds, setNewIds] = useState<string[]>([]);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const unreadIds = notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);
  if (unreadIds.some((id) => !newIds.includes(id))) setNewIds([...newIds, ...unreadIds]);

  const [lastId] = unreadIds;
  useEffect(() => {
    if (lastId && isFocused && isAppActive) void markRead({ body: { lastId } });
  }, [markRead, lastId, isFocused, isAppActive]);
  return newIds;
}

export function NotificationScreen(): ReactElement {
  const now = useNow();
  const query = useNotificationPagesInfiniteQuery();
  const newIds = useNewNotificationIds(flattenPages(query.currentData?.pages ?? []));
  return (
    <Screen title="Notifications">
      <PagedList
        query={query}
        header={<PushPrompt benefit="Get these on your lock screen as they happen." isPersistent />}
        renderItem={({ id, kind, title, body, path, createdAt }) => (
          <ActivityRow
            leading={<IconBadge {...BADGE_BY_KIND[kind]} />}
            title={title}
            preview={body}
            time={formatElapsedTime(createdAt, now)}
            unread={newIds.includes(id)}
            onPress={() => router.navigate(path as Href)}
          />
        )}
        skeleton={<RowsSkeleton leading="avatar" />}
        emptyState={
          <EmptyState
            illustration="bell"
            title="Nothing new"
            hint="Order updates, friend requests and missed calls will appear here."
            action={{ label: 'Browse places', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}
