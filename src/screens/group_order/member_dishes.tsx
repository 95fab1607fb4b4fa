import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CartLineRow } from '@/components/cart/cart_lines';
import { RoundButton } from '@/components/controls/round_button';
import { MemberStatus } from '@/components/group_orders/group_order_status';
import { OrderLines } from '@/components/orders/order_lines';
import { ListRow } from '@/components/rows/list_row';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SwitchRow } from '@/components/rows/settings_row';
import { Avatar } from '@/components/visuals/avatar';
import { SPACING } from '@/constants/layout';
import {
  useRemoveGroupOrderMemberMutation,
  useSetGroupOrderReadinessMutation,
  type GroupOrder,
  type GroupOrderMember,
} from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useFeedback } from '@/hooks/use_feedback';
import { useGroupCart } from '@/hooks/use_group_cart';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { getLineKey } from '@/store/cart_slice';
import { joinFacts } from '@/utils/text';

interface MemberProps {
  groupOrder: GroupOrder;
  member: GroupOrderMember;
}

function RemoveMemberButton({ groupOrder, member: { user } }: MemberProps): ReactElement {
  const { requestConfirmation, showError } = useFeedback();
  const [removeMember] = useRemoveGroupOrderMemberMutation();
  const isSelf = user.id === useAccount().id;
  const label = isSelf ? 'Leave this group order' : `Remove ${user.name}`;

  async function removeWithConsent(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `${label}?`,
      message: `${isSelf ? 'Your' : 'Their'} dishes leave the cart too.`,
      confirmLabel: isSelf ? 'Leave' : 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await removeMember({ id: groupOrder.id, userId: user.id }).unwrap().catch(showError);
  }

  return (
    <RoundButton
      icon="close"
      label={label}
      variant="plain"
      size={32}
      iconColor="secondaryText"
      onPress={removeWithConsent}
    />
  );
}

/** One member's part of the cart. The user's own is editable while the cart is open. */
export function MemberDishes({ groupOrder, member }: MemberProps): ReactElement {
  const { user, lines, subtotal } = member;
  const account = useAccount();
  const formatMoney = useMoneyFormatter();
  const { showError } = useFeedback();
  const { changeQuantity } = useGroupCart(groupOrder);
  const [setReadiness] = useSetGroupOrderReadinessMutation();
  const isSelf = user.id === account.id;
  const isHost = user.id === groupOrder.hostId;
  const isOpen = groupOrder.status === 'open';
  const isEditable = isOpen && isSelf;
  const isRemovable = isOpen && !isHost && (isSelf || account.id === groupOrder.hostId);

  return (
    <SettingsGroup>
      <View style={styles.header}>
        <ListRow
          leading={<Avatar person={user} size={40} />}
          title={isSelf ? 'You' : user.name}
          subtitle={joinFacts(isHost && 'Host', lines.length > 0 ? formatMoney(subtotal) : 'No dishes')}
          trailing={
            <>
              <MemberStatus groupOrder={groupOrder} member={member} />
              {isRemovable && <RemoveMemberButton groupOrder={groupOrder} member={member} />}
            </>
          }
        />
      </View>
      {isEditable &&
        lines.map((line) => (
          <CartLineRow
            key={getLineKey(line)}
            line={line}
            onQuantityChange={(qty) => changeQuantity(line, qty - line.qty)}
          />
        ))}
      {isEditable && (
        <SwitchRow
          title="I'm ready"
          isOn={member.isReady}
          onChange={(isReady) => setReadiness({ id: groupOrder.id, body: { isReady } }).unwrap().catch(showError)}
        />
      )}
      {!isEditable && lines.length > 0 && (
        <View style={styles.lines}>
          <OrderLines lines={lines} />
        </View>
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
  lines: { padding: SPACING.lg },
});
