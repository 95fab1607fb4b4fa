import { createSelector } from '@reduxjs/toolkit';
import { deviceLocale } from '@/lib/format/device_locale';
import type { RootState } from '@/store/app_store';
import { createMoneyFormatter } from '@/utils/money';
import { useAppSelector } from './use_app_store';

/** ISO 4217's code for "no currency", which applies before the first sign-in. */
const NO_CURRENCY_CODE = 'XXX';

const selectMoneyFormatter = createSelector(
  [
    (state: RootState) => state.account.config?.currencyCode,
    (state: RootState) => state.account.config?.minorUnitDigits,
  ],
  (currencyCode = NO_CURRENCY_CODE, minorUnitDigits = 0) =>
    createMoneyFormatter(deviceLocale.languageTag, { currencyCode, minorUnitDigits }),
);

/** Returns the function that writes an amount in minor units as a price. */
export function useMoneyFormatter(): (amount: number) => string {
  return useAppSelector(selectMoneyFormatter);
}
