import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { PagedList } from '@/components/lists/paged_list';
import { EmptyState } from '@/components/states/empty_state';
import { useNow } from '@/hooks/use_now';
import { useReportPagesInfiniteQuery } from '@/repositories/agent_repository';
import { ReportCard } from './report_card';

export function ReportQueueScreen(): ReactElement {
  const now = useNow();
  return (
    <Screen title="Reports">
      <PagedList
        query={useReportPagesInfiniteQuery()}
        renderItem={(report) => <ReportCard key={report.id} report={report} now={now} />}
        emptyState={
          <EmptyState
            illustration="triangularFlag"
            title="No open reports"
            hint="Profiles, posts and messages that people report appear here."
          />
        }
      />
    </Screen>
  );
}
