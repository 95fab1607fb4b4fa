import type { ReactElement, ReactNode } from 'react';
import { READING_WIDTH_STYLE } from '@/components/layout/reading_width';
import { Section } from '@/components/layout/section';
import { Column } from '@/components/layout/stacks';
import { MasonrySkeleton } from '@/components/lists/masonry_skeleton';
import { PagedList } from '@/components/lists/paged_list';
import { PostCard } from '@/components/posts/post_card';
import { useGalleryPagesInfiniteQuery } from '@/repositories/post_repository';

interface ProfileGalleryProps {
  userId: string;
  emptyState: ReactElement;
  /** The rest of the profile, which scrolls away above the gallery. */
  children: ReactNode;
}

export function ProfileGallery({ userId, emptyState, children }: ProfileGalleryProps): ReactElement {
  return (
    <Column isFlexible style={READING_WIDTH_STYLE}>
      <PagedList
        query={useGalleryPagesInfiniteQuery(userId)}
        isMasonry
        header={
          <Column gap="lg">
            {children}
            <Section title="Gallery" />
          </Column>
        }
        renderItem={(post) => <PostCard post={post} />}
        skeleton={<MasonrySkeleton />}
        emptyState={emptyState}
      />
    </Column>
  );
}
