export { GroupOrderScreen as default } from '@/screens/group_order/group_order_screen';
