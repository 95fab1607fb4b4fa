import { useState, type ReactElement } from 'react';
import { SegmentedPill } from '@/components/controls/segmented_pill';
import { ReasonSheet } from '@/components/overlays/reason_sheet';
import { useReinstateAccountMutation, useSuspendAccountMutation, type AccountDetail } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { useAdjustWalletMutation } from '@/repositories/agent_repository';
import { getFirstName } from '@/utils/text';
import { AmountSheet, type AmountRequest } from './amount_sheet';

interface AccountSheetProps {
  account: AccountDetail;
  onClose: () => void;
}

export function WalletAdjustmentSheet({ account, onClose }: AccountSheetProps): ReactElement {
  const { showMessage } = useFeedback();
  const [adjustWallet] = useAdjustWalletMutation();
  const [direction, setDirection] = useState<'credit' | 'debit'>('credit');

  async function submitAdjustment({ amount, reason, idempotencyKey }: AmountRequest): Promise<void> {
    const body = { amount: direction === 'credit' ? amount : -amount, reason };
    await adjustWallet({ id: account.id, 'idempotency-key': idempotencyKey, body }).unwrap();
    showMessage('Wallet adjusted');
  }

  return (
    <AmountSheet
      title={`${getFirstName(account.name)}'s wallet`}
      confirmLabel={direction === 'credit' ? 'Add to wallet' : 'Deduct from wallet'}
      onSubmit={submitAdjustment}
      onClose={onClose}
    >
      <SegmentedPill
        label="Direction"
        choices={[
          { value: 'credit', label: 'Add', icon: 'add' },
          { value: 'debit', label: 'Deduct', icon: 'remove' },
        ]}
        value={direction}
        onChange={setDirection}
      />
    </AmountSheet>
  );
}

export function SuspensionSheet({ account, onClose }: AccountSheetProps): ReactElement {
  const { showError } = useFeedback();
  const [suspendAccount, { isLoading }] = useSuspendAccountMutation();
  return (
    <ReasonSheet
      title={`Suspend ${account.name}?`}
      explanation="They are signed out and hidden from others until an agent lifts it."
      suggestedReasons={['Spam', 'Harassment', 'Fraud']}
      confirmLabel="Suspend account"
      isBusy={isLoading}
      onConfirm={(reason) => suspendAccount({ id: account.id, body: { reason } }).unwrap().then(onClose, showError)}
      onClose={onClose}
    />
  );
}

export function ReinstatementSheet({ account, onClose }: AccountSheetProps): ReactElement {
  const { showError } = useFeedback();
  const [reinstateAccount, { isLoading }] = useReinstateAccountMutation();
  return (
    <ReasonSheet
      title={`Reinstate ${account.name}?`}
      explanation="They can sign in again, and others can see them."
      suggestedReasons={['Appeal upheld', 'Account recovered', 'Suspended by mistake']}
      confirmLabel="Reinstate account"
      isBusy={isLoading}
      onConfirm={(reason) => reinstateAccount({ id: account.id, body: { reason } }).unwrap().then(onClose, showError)}
      onClose={onClose}
    />
  );
}
