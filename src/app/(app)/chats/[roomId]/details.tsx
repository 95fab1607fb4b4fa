export { GroupDetailsScreen as default } from '@/screens/chat/group_details_screen';
