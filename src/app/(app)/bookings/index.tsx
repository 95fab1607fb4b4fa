export { BookingListScreen as default } from '@/screens/bookings/booking_list_screen';
