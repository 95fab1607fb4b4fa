import type { ReactElement } from 'react';
import { RoleGate } from '@/components/work/role_gate';

export function AgentLayout(): ReactElement {
  return <RoleGate roles={['agent']} />;
}
