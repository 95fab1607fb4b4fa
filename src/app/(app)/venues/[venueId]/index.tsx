export { VenueScreen as default } from '@/screens/venue/venue_screen';
