export { AddressListScreen as default } from '@/screens/addresses/address_list_screen';
