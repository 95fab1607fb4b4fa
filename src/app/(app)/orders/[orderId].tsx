export { TrackingScreen as default } from '@/screens/tracking/tracking_screen';
