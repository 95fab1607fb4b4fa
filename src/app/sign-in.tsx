export { SignInScreen as default } from '@/screens/auth/sign_in_screen';
