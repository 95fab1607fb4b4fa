import { accountDeletionModule } from './modules/account_deletion/deletion_module.ts';
import { addressModule } from './modules/addresses/address_module.ts';
import { adminModule } from './modules/admin/admin_module.ts';
import { authModule } from './modules/auth/auth_module.ts';
import { bookingModule } from './modules/bookings/booking_module.ts';
import { callModule } from './modules/calls/call_module.ts';
import { checkoutModule } from './modules/checkout/checkout_module.ts';
import { courierModule } from './modules/couriers/courier_module.ts';
import { discoveryModule } from './modules/discovery/discovery_module.ts';
import type { FeatureModule } from './modules/feature_module.ts';
import { friendModule } from './modules/friends/friend_module.ts';
import { groupOrderModule } from './modules/group_orders/group_order_module.ts';
import { createMediaModule } from './modules/media/media_module.ts';
import { menuFileModule } from './modules/menu_files/menu_file_module.ts';
import { menuModule } from './modules/menus/menu_module.ts';
import { moderationModule } from './modules/moderation/moderation_module.ts';
import { nearbyModule } from './modules/nearby/nearby_module.ts';
import { notificationModule } from './modules/notifications/notification_module.ts';
import { orderModule } from './modules/orders/order_module.ts';
import { postModule } from './modules/posts/post_module.ts';
import { promotionModule } from './modules/promotions/promotion_module.ts';
import { referralModule } from './modules/referrals/referral_module.ts';
import { refundModule } from './modules/refunds/refund_module.ts';
import { reportModule } from './modules/reports/report_module.ts';
import { messageModule, roomModule } from './modules/rooms/room_module.ts';
import { splitModule } from './modules/splits/split_module.ts';
import { staffModule } from './modules/staff/staff_module.ts';
import { studentModule } from './modules/students/student_module.ts';
import { supportModule } from './modules/support/support_module.ts';
import { systemModule } from './modules/system/system_module.ts';
import { userModule } from './modules/users/user_module.ts';
import { venueModule } from './modules/venues/venue_module.ts';
import { walletModule } from './modules/wallet/wallet_module.ts';

const domainModules: FeatureModule[] = [
  accountDeletionModule,
  addressModule,
  adminModule,
  authModule,
  bookingModule,
  callModule,
  checkoutModule,
  courierModule,
  discoveryModule,
  friendModule,
  groupOrderModule,
  menuFileModule,
  menuModule,
  messageModule,
  moderationModule,
  nearbyModule,
  notificationModule,
  orderModule,
  postModule,
  promotionModule,
  referralModule,
  refundModule,
  reportModule,
  roomModule,
  splitModule,
  staffModule,
  studentModule,
  supportModule,
  systemModule,
  userModule,
  venueModule,
  walletModule,
];

export const featureModules = [...domainModules, createMediaModule(domainModules)];

export const routes = featureModules.flatMap((feature) => feature.routes ?? []);
export const jobs = featureModules.flatMap((feature) => feature.jobs ?? []);
export const clientEvents = featureModules.flatMap((feature) => feature.clientEvents ?? []);
