export { StaffScreen as default } from '@/screens/staff/staff_screen';
