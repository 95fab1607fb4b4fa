export { SplitBillScreen as default } from '@/screens/checkout/split_bill_screen';
