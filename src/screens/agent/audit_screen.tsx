import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { PagedList } from '@/components/lists/paged_list';
import { EmptyState } from '@/components/states/empty_state';
import { RowsSkeleton } from '@/components/states/skeleton';
import type { AuditRecord } from '@/generated/api';
import { useAuditPagesInfiniteQuery } from '@/repositories/agent_repository';
import { AuditRow } from './audit_rows';

function openSubject({ orderId, userId }: AuditRecord): void {
  router.push(orderId ? `/agent/orders/${orderId}` : `/agent/users/${userId}`);
}

export function AuditScreen(): ReactElement {
  return (
    <Screen title="Audit log">
      <PagedList
        query={useAuditPagesInfiniteQuery({})}
        renderItem={(record) => <AuditRow record={record} onPress={() => openSubject(record)} />}
        skeleton={<RowsSkeleton leading="avatar" />}
        emptyState={
          <EmptyState
            illustration="receipt"
            title="Nothing recorded yet"
            hint="Refunds, cancellations, adjustments and suspensions are listed here with their reasons."
          />
        }
      />
    </Screen>
  );
}
