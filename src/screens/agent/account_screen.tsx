import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { QueryView } from '@/components/states/query_view';
import { useGetAccountDetailQuery } from '@/generated/api';
import { AccountPanel } from './account_panel';
import { AuditSection } from './audit_rows';
import { RecentOrdersSection } from './order_match_rows';

export function AccountScreen(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return (
    <Screen title="Customer">
      <QueryView query={useGetAccountDetailQuery({ id: userId })}>
        {() => (
          <ScrollContent>
            <AccountPanel userId={userId} />
            <RecentOrdersSection userId={userId} />
            <AuditSection userId={userId} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
