import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Section } from '@/components/layout/section';
import { Column } from '@/components/layout/stacks';
import { TabScreen } from '@/components/layout/tab_screen';
import { PagedList } from '@/components/lists/paged_list';
import { EmptyState } from '@/components/states/empty_state';
import { QueryView } from '@/components/states/query_view';
import { RowsSkeleton, ScreenSkeleton } from '@/components/states/skeleton';
import { InvitationCard } from '@/components/wallet/invitation_card';
import { useGetWalletQuery } from '@/generated/api';
import { useLayout } from '@/hooks/use_layout';
import { useNow } from '@/hooks/use_now';
import { useWalletTransactionPagesInfiniteQuery } from '@/repositories/wallet_repository';
import { BalanceCard } from './balance_card';
import { NextLevelCard } from './next_level_card';
import { ReferralCodeEntry } from './referral_code_entry';
import { TransactionRow } from './transaction_row';

export function WalletScreen(): ReactElement {
  const now = useNow();
  const { tabBarInset } = useLayout();
  const walletQuery = useGetWalletQuery();
  const transactionQuery = useWalletTransactionPagesInfiniteQuery();
  return (
    <TabScreen title="Wallet">
      <QueryView query={walletQuery} skeleton={<ScreenSkeleton bannerHeight={190} leading="avatar" />}>
        {(wallet) => (
          <PagedList
            query={transactionQuery}
            header={
              <Column gap="xl">
                <BalanceCard wallet={wallet} />
                {wallet.nextLevel && <NextLevelCard nextLevel={wallet.nextLevel} />}
                <InvitationCard />
                <ReferralCodeEntry wallet={wallet} />
                <Section title="Activity" />
              </Column>
            }
            renderItem={(transaction, index, transactions) => (
              <TransactionRow transaction={transaction} previousTransaction={transactions[index - 1]} now={now} />
            )}
            skeleton={<RowsSkeleton leading="avatar" />}
            emptyState={
              <EmptyState
                illustration="purse"
                title="Your wallet is empty"
                hint={`Every order puts ${wallet.cashbackPct}% back in here, to spend on the next one.`}
                action={{ label: 'Browse places', onPress: () => router.navigate('/') }}
              />
            }
            bottomInset={tabBarInset}
          />
        )}
      </QueryView>
    </TabScreen>
  );
}
