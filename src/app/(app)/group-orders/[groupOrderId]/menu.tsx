export { GroupMenuScreen as default } from '@/screens/venue/group_menu_screen';
