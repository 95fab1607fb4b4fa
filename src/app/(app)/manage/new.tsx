import { loadWorkScreen } from '@/screens/shell/load_work_screen';

export default loadWorkScreen('NewVenueScreen');
