export { ManagementLayout as default } from '@/screens/venue_management/management_layout';
