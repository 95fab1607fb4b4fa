export { SignedInLayout as default } from '@/screens/shell/signed_in_layout';

// A screen that a link opens has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
