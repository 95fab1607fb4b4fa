export { AdminVenuesScreen as default } from '@/screens/admin/admin_venues_screen';
