export { ItemFormScreen as default } from '@/screens/venue_management/item_form_screen';
