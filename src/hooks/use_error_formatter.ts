import { useCallback } from 'react';
import { toAppError } from '@/lib/errors/app_error';
import { getErrorMessage } from '@/lib/errors/error_messages';
import { useMoneyFormatter } from './use_money_formatter';

/** Returns the function that puts any failure into the user's words. */
export function useErrorFormatter(): (error: unknown) => string {
  const formatMoney = useMoneyFormatter();
  return useCallback((error) => getErrorMessage(toAppError(error), formatMoney), [formatMoney]);
}
