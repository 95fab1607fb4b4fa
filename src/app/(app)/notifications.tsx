export { NotificationScreen as default } from '@/screens/notifications/notification_screen';
