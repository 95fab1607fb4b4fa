import type { ComponentType } from 'react';
import { GroupOrderCard } from '@/components/group_orders/group_order_card';
import { BookingMessageCard } from '@/components/bookings/booking_message_card';
import type { MessageCard } from '@/generated/api';
import { DishMessageCard, VenueMessageCard } from './shared_item_cards';
import { StoryMessageCard } from './story_message_card';

/** The component that loads and draws each type of card. It fills the width that the message gives it. */
export const COMPONENT_BY_CARD_TYPE: Partial<Record<MessageCard['type'], ComponentType<{ id: string }>>> = {
  booking: BookingMessageCard,
  dish: DishMessageCard,
  group_order: GroupOrderCard,
  story: StoryMessageCard,
  venue: VenueMessageCard,
};
