export { StudentScreen as default } from '@/screens/student/student_screen';
