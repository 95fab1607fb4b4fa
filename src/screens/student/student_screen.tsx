import { router } from 'expo-router';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { Button } from '@/components/controls/button';
import { RoundButton } from '@/components/controls/round_button';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Column, Row } from '@/components/layout/stacks';
import { UploadProgress } from '@/components/media/upload_progress';
import { QueryView } from '@/components/states/query_view';
import { ScreenSkeleton } from '@/components/states/skeleton';
import { AppText } from '@/components/visuals/app_text';
import {
  useGetStudentVerificationQuery,
  useScanStudentCardMutation,
  type CardScan,
  type StudentVerification,
} from '@/generated/api';
import { useMediaPicker } from '@/hooks/use_media_picker';
import { usePhotoUpload } from '@/hooks/use_photo_upload';
import { CardPhoto } from './card_photo';
import { ClaimForm, type ScannedCard } from './claim_form';
import { VerificationStatus } from './verification_status';

const CardCamera = lazy(() => import('./card_camera'));

const EMPTY_SCAN: CardScan = { name: null, school: null, expiry: null };

type Step = { name: 'status' | 'camera' } | { name: 'reading'; uri: string } | { name: 'form'; card: ScannedCard };

function CardReading({ uri, progress }: { uri: string; progress: number | null }): ReactElement {
  return (
    <ScrollContent>
      <CardPhoto url={uri} />
      <AppText variant="section" align="center" role="status">
        Reading your card
      </AppText>
      {progress === null ? <ActivityIndicator aria-label="Reading" /> : <UploadProgress progress={progress} />}
    </ScrollContent>
  );
}

function VerificationFlow({ verification }: { verification: StudentVerification }): ReactElement {
  const pickMedia = useMediaPicker();
  const { uploadPhoto, progress } = usePhotoUpload('student_card');
  const [scanCard] = useScanStudentCardMutation();
  const [step, setStep] = useState<Step>({ name: 'status' });
  const showStatus = (): void => setStep({ name: 'status' });

  async function readCard(uri: string): Promise<void> {
    setStep({ name: 'reading', uri });
    const photo = await uploadPhoto(uri);
    if (!photo) return showStatus();
    // Reading only saves typing, so a failure leads to an empty form.
    const { data: scan = EMPTY_SCAN } = await scanCard({ body: { mediaId: photo.id } });
    setStep({ name: 'form', card: { uri, mediaId: photo.id, scan } });
  }

  async function pickCard(): Promise<void> {
    const photo = await pickMedia('library');
    if (photo) await readCard(photo.uri);
  }

  if (step.name === 'reading') return <CardReading uri={step.uri} progress={progress} />;
  if (step.name === 'form') return <ClaimForm card={step.card} onDone={showStatus} />;

  const { eligibleUntil, latestClaim } = verification;
  const needsCard = eligibleUntil === null && latestClaim?.status !== 'pending';
  const footer = (
    <Row>
      <Column isFlexible>
        <Button
          label={needsCard ? 'Scan my card' : 'Scan another card'}
          icon="scan"
          variant={needsCard ? 'primary' : 'tonal'}
          onPress={() => setStep({ name: 'camera' })}
        />
      </Column>
      <RoundButton icon="images-outline" label="Choose a photo" size={50} onPress={pickCard} />
    </Row>
  );
  return (
    <ScrollContent footer={footer}>
      <VerificationStatus verification={verification} />
      {eligibleUntil !== null && (
        <Button label="See your offers" icon="pricetags" onPress={() => router.dismissTo('/')} />
      )}
      <Suspense>{step.name === 'camera' && <CardCamera onCapture={readCard} onClose={showStatus} />}</Suspense>
    </ScrollContent>
  );
}

export function StudentScreen(): ReactElement {
  return (
    <Screen title="Student offers">
      <QueryView
        query={useGetStudentVerificationQuery()}
        skeleton={<ScreenSkeleton bannerHeight={190} leading="avatar" />}
      >
        {(verification) => <VerificationFlow verification={verification} />}
      </QueryView>
    </Screen>
  );
}
