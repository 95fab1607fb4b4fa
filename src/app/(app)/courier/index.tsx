export { CourierScreen as default } from '@/screens/courier/courier_screen';
