import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import type { Choice } from '@/components/controls/choice';
import { SegmentedPill } from '@/components/controls/segmented_pill';
import { Card } from '@/components/layout/card';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Section } from '@/components/layout/section';
import { Sheet } from '@/components/overlays/sheet';
import { FriendPicker } from '@/components/people/friend_picker';
import { PersonRow } from '@/components/people/person_row';
import { EmptyState } from '@/components/states/empty_state';
import { Notice } from '@/components/states/notice';
import { AppText } from '@/components/visuals/app_text';
import type { SplitRequest, UserSummary } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { useErrorFormatter } from '@/hooks/use_error_formatter';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { splitFriendsChanged, splitTypeChanged } from '@/store/cart_slice';
import { MAX_SPLIT_FRIEND_COUNT } from '@/utils/shares';
import { LineAssignments } from './line_assignments';
import { useCartSource } from './use_checkout_source';
import { useQuote } from './use_quote';

const TYPE_CHOICES: Choice<SplitRequest['type']>[] = [
  { value: 'equal', label: 'Equally', icon: 'pie-chart' },
  { value: 'by_item', label: 'By item', icon: 'fast-food' },
];

function ShareAmounts({ venueId, participants }: { venueId: string; participants: UserSummary[] }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const formatError = useErrorFormatter();
  const { quote, refusal } = useQuote(useCartSource(venueId));
  return (
    <Card gap="sm">
      {participants.map((person, index) => {
        const share = quote?.shares?.find(({ userId }) => userId === person.id);
        return (
          <PersonRow
            key={person.id}
            person={person}
            subtitle={index === 0 ? 'You pay first' : undefined}
            trailing={
              share && (
                <AppText variant="section" isTabular>
                  {formatMoney(share.amount)}
                </AppText>
              )
            }
          />
        );
      })}
      {refusal && <Notice tone="error" message={formatError(refusal)} />}
    </Card>
  );
}

export function SplitBillForm({ venueId }: { venueId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const { splitFriends, splitType } = useAppSelector((state) => state.cart);
  const participants = [useAccount(), ...splitFriends];
  const isSplit = splitFriends.length > 0;
  const [isPickerOpen, setIsPickerOpen] = useState(!isSplit);

  function removeSplit(): void {
    dispatch(splitFriendsChanged([]));
    router.dismissTo('/checkout');
  }

  return (
    <ScrollContent
      footer={isSplit && <Button label="Continue to checkout" onPress={() => router.dismissTo('/checkout')} />}
    >
      {isSplit ? (
        <>
          <SegmentedPill
            label="How to split"
            choices={TYPE_CHOICES}
            value={splitType}
            onChange={(type) => dispatch(splitTypeChanged(type))}
          />
          <Section
            title="Who pays"
            action={
              <Button
                label="Edit"
                accessibilityLabel="Edit who pays"
                icon="person-add"
                variant="tonal"
                isCompact
                onPress={() => setIsPickerOpen(true)}
              />
            }
          >
            <ShareAmounts venueId={venueId} participants={participants} />
          </Section>
          {splitType === 'by_item' && <LineAssignments participants={participants} />}
          <Notice
            tone="neutral"
            icon="time-outline"
            message="Friends get 15 minutes to pay. If anyone doesn't, the order is cancelled and everyone is refunded."
          />
          <Button label="Don't split this bill" variant="text" onPress={removeSplit} />
        </>
      ) : (
        <EmptyState
          illustration="receipt"
          title="Who's in?"
          hint="Choose friends to share this bill. Each pays their own part."
          action={{ label: 'Choose friends', onPress: () => setIsPickerOpen(true) }}
        />
      )}
      {isPickerOpen && (
        <Sheet
          title="Split with"
          footer={<Button label="Done" onPress={() => setIsPickerOpen(false)} />}
          onClose={() => setIsPickerOpen(false)}
        >
          <FriendPicker
            selectedFriends={splitFriends}
            maxCount={MAX_SPLIT_FRIEND_COUNT}
            onChange={(friends) => dispatch(splitFriendsChanged(friends))}
          />
        </Sheet>
      )}
    </ScrollContent>
  );
}
