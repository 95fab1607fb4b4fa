import { useMemo } from 'react';
import { useChangeGroupOrderLineMutation, type GroupOrder, type GroupOrderMember } from '@/generated/api';
import { playHaptic } from '@/lib/device/haptics';
import { useAccount } from './use_account';
import { useFeedback } from './use_feedback';
import type { GroupCart } from './use_menu_cart';

/** Undefined until the user has joined. */
export function useOwnMember({ members }: GroupOrder): GroupOrderMember | undefined {
  const account = useAccount();
  return members.find(({ user }) => user.id === account.id);
}

export function useGroupCart(groupOrder: GroupOrder): GroupCart {
  const { id } = groupOrder;
  const { showError } = useFeedback();
  const [changeLine] = useChangeGroupOrderLineMutation();
  const ownLines = useOwnMember(groupOrder)?.lines;
  return useMemo(
    () => ({
      ownLines: ownLines ?? [],
      async changeQuantity({ itemId, optionIds }, qtyChange) {
        const { error } = await changeLine({ id, body: { itemId, optionIds, qtyChange } });
        if (error) showError(error);
        else playHaptic('impact');
        return !error;
      },
    }),
    [id, ownLines, changeLine, showError],
  );
}
