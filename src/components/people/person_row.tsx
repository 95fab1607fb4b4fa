import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '@/components/rows/list_row';
import { Avatar } from '@/components/visuals/avatar';
import type { UserSummary } from '@/generated/api';

interface PersonRowProps {
  person: UserSummary;
  /** By default, the username. */
  subtitle?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function PersonRow({ person, subtitle = `@${person.username}`, ...rowProps }: PersonRowProps): ReactElement {
  return (
    <ListRow {...rowProps} leading={<Avatar person={person} size={48} />} title={person.name} subtitle={subtitle} />
  );
}
