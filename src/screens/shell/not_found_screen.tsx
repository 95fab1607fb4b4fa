import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { NotFoundState } from '@/components/states/error_state';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Tuckin">
      <NotFoundState />
    </Screen>
  );
}
