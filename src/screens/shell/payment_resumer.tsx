import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAppDispatch } from '@/hooks/use_app_store';
import { findInterruptedPayment } from '@/services/checkout_service';

/** Reopens, at the start, a payment during which the app was closed. */
export function PaymentResumer(): null {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(findInterruptedPayment()).then((paymentId) => {
      if (paymentId) router.navigate(`/payments/${paymentId}`);
    });
  }, [dispatch]);
  return null;
}
