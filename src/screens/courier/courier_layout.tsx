import type { ReactElement } from 'react';
import { RoleGate } from '@/components/work/role_gate';

export function CourierLayout(): ReactElement {
  return <RoleGate roles={['courier']} />;
}
