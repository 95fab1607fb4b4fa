import type { ReactElement } from 'react';
import { RoleGate } from '@/components/work/role_gate';

export function AdminLayout(): ReactElement {
  return <RoleGate roles={['admin']} />;
}
