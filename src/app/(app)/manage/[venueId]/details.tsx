export { VenueDetailsScreen as default } from '@/screens/venue_management/venue_form_screens';
