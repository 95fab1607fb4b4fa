import type { ReactElement } from 'react';
import { RoleGate } from '@/components/work/role_gate';

export function ManagementLayout(): ReactElement {
  return <RoleGate roles={['staff', 'admin']} />;
}
