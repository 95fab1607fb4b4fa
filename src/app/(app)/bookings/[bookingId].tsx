export { BookingScreen as default } from '@/screens/bookings/booking_screen';
