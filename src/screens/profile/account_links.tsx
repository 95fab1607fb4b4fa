import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/layout/card';
import { SPACING } from '@/constants/layout';
import { useChatOpener } from '@/hooks/use_chat_opener';
import { AccountLink } from './account_link';

export function AccountLinks(): ReactElement {
  const { openSupportChat } = useChatOpener();
  return (
    <Card style={styles.card}>
      <AccountLink icon="receipt-outline" title="Orders" onPress={() => router.push('/orders')} />
      <AccountLink icon="calendar-outline" title="Bookings" onPress={() => router.push('/bookings')} />
      <AccountLink icon="location-outline" title="Addresses" onPress={() => router.push('/addresses')} />
      <AccountLink icon="school-outline" title="Student" onPress={() => router.push('/student')} />
      <AccountLink icon="headset-outline" title="Support" onPress={openSupportChat} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: SPACING.xs },
});
