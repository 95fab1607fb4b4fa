export { VenueSettingsScreen as default } from '@/screens/venue_management/venue_settings_screen';
