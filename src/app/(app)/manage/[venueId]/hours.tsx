export { OpeningHoursScreen as default } from '@/screens/venue_management/opening_hours_screen';
