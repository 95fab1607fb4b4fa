export { MapScreen as default } from '@/screens/nearby/map_screen';
