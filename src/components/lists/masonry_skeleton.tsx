import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layout/stacks';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { useLayout } from '@/hooks/use_layout';

export function MasonrySkeleton(): ReactElement {
  const { masonry } = useLayout();
  return (
    <Skeleton>
      <Row align="flex-start" style={{ gap: masonry.gap }}>
        {Array.from({ length: masonry.columnCount }, (_, columnIndex) => (
          <Column key={columnIndex} gap="lg" isFlexible>
            {(columnIndex % 2 === 0 ? [200, 150] : [150, 200]).map((coverHeight) => (
              <Column key={coverHeight} gap="sm">
                <SkeletonBlock height={coverHeight} radius="card" />
                <SkeletonBlock width="75%" />
                <SkeletonBlock width="50%" height={12} />
              </Column>
            ))}
          </Column>
        ))}
      </Row>
    </Skeleton>
  );
}
