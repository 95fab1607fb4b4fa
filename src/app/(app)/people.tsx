export { PeopleSearchScreen as default } from '@/screens/social/people_search_screen';
