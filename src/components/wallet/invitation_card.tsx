import { setStringAsync } from 'expo-clipboard';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Column, Row } from '@/components/layout/stacks';
import { useAccount, useConfig } from '@/hooks/use_account';
import { useDependencies } from '@/hooks/use_dependencies';
import { useFeedback } from '@/hooks/use_feedback';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { createInvitationUrl, shareInvitation } from '@/lib/device/invitation_sharing';
import { InvitationPoster } from './invitation_poster';

/** The user's referral code, with Share and Copy. */
export function InvitationCard(): ReactElement {
  const { referralCode } = useAccount();
  const { referralReward } = useConfig();
  const { showMessage, showError } = useFeedback();
  const rewardText = useMoneyFormatter()(referralReward);
  const url = createInvitationUrl(referralCode, useDependencies().apiUrl);
  const cardRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  async function copyInvitation(): Promise<void> {
    const isCopied = await setStringAsync(
      `Join me on Tuckin with the code ${referralCode} and we both get ${rewardText}: ${url}`,
    );
    showMessage(isCopied ? 'Invitation copied. Paste it to a friend.' : "That couldn't be copied.");
  }

  async function shareOrCopy(): Promise<void> {
    setIsSharing(true);
    try {
      if (!(await shareInvitation({ cardRef, url }))) await copyInvitation();
    } catch (error) {
      showError(error);
    }
    setIsSharing(false);
  }

  return (
    <Column gap="sm">
      <View ref={cardRef} collapsable={false}>
        <InvitationPoster referralCode={referralCode} reward={referralReward} />
      </View>
      <Row>
        <Button
          label="Share"
          accessibilityLabel="Share invitation"
          icon="share-outline"
          isBusy={isSharing}
          style={styles.action}
          onPress={shareOrCopy}
        />
        <Button
          label="Copy"
          accessibilityLabel="Copy invitation"
          icon="copy-outline"
          variant="tonal"
          style={styles.action}
          onPress={() => copyInvitation().catch(showError)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
