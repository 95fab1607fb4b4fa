export { StaffBookingsScreen as default } from '@/screens/staff/staff_bookings_screen';
