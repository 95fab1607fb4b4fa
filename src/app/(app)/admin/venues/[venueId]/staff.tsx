export { VenueStaffScreen as default } from '@/screens/admin/venue_staff_screen';
