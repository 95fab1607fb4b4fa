export { OnboardingScreen as default } from '@/screens/auth/onboarding_screen';
