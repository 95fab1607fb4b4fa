import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Touchable } from '@/components/controls/touchable';
import { Screen } from '@/components/layout/screen';
import { Column, Row } from '@/components/layout/stacks';
import { PagedList } from '@/components/lists/paged_list';
import { MediaViewer } from '@/components/media/media_viewer';
import { ReasonSheet } from '@/components/overlays/reason_sheet';
import { PersonRow } from '@/components/people/person_row';
import { EmptyState } from '@/components/states/empty_state';
import { RowsSkeleton } from '@/components/states/skeleton';
import { Tag } from '@/components/visuals/tag';
import { DIALOG_WIDTH, SPACING } from '@/constants/layout';
import { useDecideStudentClaimMutation, type DecideStudentClaimApiArg, type PendingClaim } from '@/generated/api';
import { useConfig } from '@/hooks/use_account';
import { useFeedback } from '@/hooks/use_feedback';
import { useNow } from '@/hooks/use_now';
import { formatElapsedTime, toCalendarDate } from '@/lib/format/date_format';
import { usePendingClaimPagesInfiniteQuery } from '@/repositories/student_repository';
import { getFirstName, joinFacts } from '@/utils/text';
import { CardPhoto } from './card_photo';
import { ClaimFacts } from './claim_facts';

const REJECTION_REASONS = [
  "The photo isn't readable",
  "The details don't match the card",
  "The name doesn't match the account",
  'The card has expired',
  "This isn't a student card",
];

function ClaimCard({ claim }: { claim: PendingClaim }): ReactElement {
  const now = useNow();
  const { timeZone } = useConfig();
  const { showError } = useFeedback();
  const [decideClaim, { isLoading }] = useDecideStudentClaimMutation();
  const [openOverlay, setOpenOverlay] = useState<'photo' | 'rejection' | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);
  const { id, user, imageUrl } = claim;

  async function saveDecision(body: DecideStudentClaimApiArg['body']): Promise<void> {
    await decideClaim({ id, body }).unwrap().then(closeOverlay, showError);
  }

  return (
    <Column gap="sm" style={styles.claim}>
      <PersonRow
        person={user}
        subtitle={joinFacts(`@${user.username}`, formatElapsedTime(claim.createdAt, now))}
        trailing={claim.expiry <= toCalendarDate(now, timeZone) && <Tag label="Expired" tone="error" />}
      />
      {imageUrl !== null && (
        <Touchable label={`Enlarge the card of ${user.name}`} onPress={() => setOpenOverlay('photo')}>
          <CardPhoto url={imageUrl} />
        </Touchable>
      )}
      <ClaimFacts claim={claim} />
      <Row>
        <Button
          label="Reject"
          accessibilityLabel={`Reject ${user.name}`}
          variant="danger"
          style={styles.action}
          onPress={() => setOpenOverlay('rejection')}
        />
        <Button
          label="Verify"
          accessibilityLabel={`Verify ${user.name}`}
          isBusy={isLoading}
          style={styles.action}
          onPress={() => saveDecision({ status: 'verified' })}
        />
      </Row>
      {openOverlay === 'photo' && imageUrl !== null && (
        <MediaViewer media={{ url: imageUrl }} label="Student card" onClose={closeOverlay} />
      )}
      {openOverlay === 'rejection' && (
        <ReasonSheet
          title="Reject this card"
          explanation={`${getFirstName(user.name)} sees the reason, and can send the card again.`}
          suggestedReasons={REJECTION_REASONS}
          confirmLabel="Reject card"
          isBusy={isLoading}
          onConfirm={(reason) => saveDecision({ status: 'rejected', reason })}
          onClose={closeOverlay}
        />
      )}
    </Column>
  );
}

export function ClaimQueueScreen(): ReactElement {
  return (
    <Screen title="Student cards">
      <PagedList
        query={usePendingClaimPagesInfiniteQuery()}
        renderItem={(claim) => <ClaimCard key={claim.id} claim={claim} />}
        skeleton={<RowsSkeleton bannerHeight={220} leading="avatar" />}
        emptyState={
          <EmptyState
            illustration="partyPopper"
            title="No cards to check"
            hint="New ones appear here as students send them."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  claim: { width: '100%', maxWidth: DIALOG_WIDTH, alignSelf: 'center', paddingBottom: SPACING.xl },
  action: { flex: 1 },
});
