export { CourierLayout as default } from '@/screens/courier/courier_layout';
