import type { PushData } from '../../providers/push_sender.ts';

export const NOTIFICATION_KINDS = [
  'order',
  'staff_order',
  'courier_job',
  'friend',
  'split',
  'booking',
  'wallet',
  'student',
  'support',
  'message',
  'call',
  'missed_call',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const CHANNEL_BY_KIND: Record<NotificationKind, PushData['channelId']> = {
  order: 'orders',
  staff_order: 'work',
  courier_job: 'work',
  friend: 'activity',
  split: 'orders',
  booking: 'orders',
  wallet: 'activity',
  student: 'activity',
  support: 'messages',
  message: 'messages',
  call: 'calls',
  missed_call: 'messages',
};
