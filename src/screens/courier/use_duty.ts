import { useEffect, useState } from 'react';
import { useSetCourierStatusMutation } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { startCourierTracking, stopCourierTracking } from '@/lib/device/courier_tracking';
import { requestCurrentPosition } from '@/lib/device/location';

export interface Duty {
  isChanging: boolean;
  isLocationDenied: boolean;
  changeDuty: (isOnDuty: boolean) => Promise<void>;
}

/** Goes on and off duty, and keeps the device's location tracking in step with `isOnDuty`. */
export function useDuty(isOnDuty: boolean): Duty {
  const { requestConfirmation, showError, showMessage } = useFeedback();
  const [setCourierStatus] = useSetCourierStatusMutation();
  const [isChanging, setIsChanging] = useState(false);
  const [isLocationDenied, setIsLocationDenied] = useState(false);

  useEffect(() => {
    if (isOnDuty) startCourierTracking().catch(() => setIsLocationDenied(true));
    else void stopCourierTracking();
  }, [isOnDuty]);

  async function goOnDuty(): Promise<void> {
    const hasConsented = await requestConfirmation({
      title: 'Share your location while on duty?',
      message:
        'Tuckin collects your location to offer you nearby deliveries and to show customers their order on its way, even when the app is closed or your phone is locked. It stops when you go off duty.',
      confirmLabel: 'Share and go on duty',
    });
    if (!hasConsented) return;
    const result = await requestCurrentPosition();
    setIsLocationDenied(result.status === 'denied');
    if (result.status === 'unavailable')
      showMessage("We couldn't find your location. Check that location services are on.");
    if (result.status === 'found') await setCourierStatus({ body: { isOnDuty: true, ...result.position } }).unwrap();
  }

  async function changeDuty(shouldBeOnDuty: boolean): Promise<void> {
    setIsChanging(true);
    await (shouldBeOnDuty ? goOnDuty() : setCourierStatus({ body: { isOnDuty: false } }).unwrap()).catch(showError);
    setIsChanging(false);
  }

  return { isChanging, isLocationDenied, changeDuty };
}
