export { GroupCheckoutScreen as default } from '@/screens/checkout/group_checkout_screen';
