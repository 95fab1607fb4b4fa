export { EditAddressScreen as default } from '@/screens/addresses/address_form_screen';
