export { StaffLayout as default } from '@/screens/staff/staff_layout';
