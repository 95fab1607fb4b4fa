export { PaymentScreen as default } from '@/screens/payment/payment_screen';
