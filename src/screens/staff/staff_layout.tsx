import type { ReactElement } from 'react';
import { RoleGate } from '@/components/work/role_gate';

export function StaffLayout(): ReactElement {
  return <RoleGate roles={['staff']} />;
}
