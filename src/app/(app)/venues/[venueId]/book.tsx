export { BookTableScreen as default } from '@/screens/bookings/book_table_screen';
