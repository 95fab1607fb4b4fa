import { Linking } from 'react-native';
import type { IconName } from '@/components/visuals/icon';
import { useGetConfigQuery } from '@/generated/api';
import { useFeedback } from './use_feedback';

interface LegalLink {
  title: string;
  icon: IconName;
  onPress: () => void;
}

const LINKS = [
  { setting: 'termsUrl', title: 'Terms', icon: 'document-text-outline' },
  { setting: 'privacyUrl', title: 'Privacy policy', icon: 'shield-checkmark-outline' },
  { setting: 'contactUrl', title: 'Contact', icon: 'mail-outline' },
] as const;

/** The terms, privacy and contact links that the deployment has configured. It also works while signed out. */
export function useLegalLinks(): LegalLink[] {
  const { data: config } = useGetConfigQuery();
  const { showMessage } = useFeedback();
  return LINKS.flatMap(({ setting, ...link }) => {
    const url = config?.[setting];
    return url
      ? { ...link, onPress: () => Linking.openURL(url).catch(() => showMessage(`Nothing on this device opens ${url}`)) }
      : [];
  });
}
