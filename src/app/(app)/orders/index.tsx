export { OrderListScreen as default } from '@/screens/orders/order_list_screen';
