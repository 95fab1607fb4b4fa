import type { ReactElement } from 'react';
import { Column } from '@/components/layout/stacks';
import { Sheet } from '@/components/overlays/sheet';
import { PersonRow } from '@/components/people/person_row';
import { EmptyState } from '@/components/states/empty_state';
import { QueryView } from '@/components/states/query_view';
import { RowsSkeleton } from '@/components/states/skeleton';
import { AppText } from '@/components/visuals/app_text';
import { useListStoryViewsQuery, type Post } from '@/generated/api';
import { useNow } from '@/hooks/use_now';
import { formatElapsedTime } from '@/lib/format/date_format';

const MAX_LISTED_VIEW_COUNT = 100;

export function StoryViewsSheet({ story, onClose }: { story: Post; onClose: () => void }): ReactElement {
  const now = useNow();
  const viewQuery = useListStoryViewsQuery({ id: story.id, limit: MAX_LISTED_VIEW_COUNT });
  return (
    <Sheet title="Seen by" onClose={onClose}>
      <QueryView query={viewQuery} skeleton={<RowsSkeleton leading="avatar" />}>
        {({ items, nextCursor }) => (
          <Column gap="sm">
            {items.length === 0 && (
              <EmptyState
                illustration="hourglassNotDone"
                title="Nobody yet"
                hint="Friends who open this story will be listed here."
              />
            )}
            {items.map(({ id, viewer, viewedAt }) => (
              <PersonRow key={id} person={viewer} subtitle={formatElapsedTime(viewedAt, now)} />
            ))}
            {nextCursor !== null && (
              <AppText
                variant="secondary"
                align="center"
              >{`These are the latest ${items.length} of ${story.viewCount}.`}</AppText>
            )}
          </Column>
        )}
      </QueryView>
    </Sheet>
  );
}
