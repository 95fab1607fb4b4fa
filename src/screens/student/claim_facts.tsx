import type { ReactElement } from 'react';
import { FactsCard } from '@/components/layout/facts_card';
import type { StudentClaim } from '@/generated/api';
import { formatCalendarDate } from '@/lib/format/date_format';

export function ClaimFacts({ claim }: { claim: StudentClaim }): ReactElement {
  return (
    <FactsCard
      facts={[
        { icon: 'person-outline', label: 'Name', value: claim.name },
        { icon: 'school-outline', label: 'School', value: claim.school },
        { icon: 'calendar-outline', label: 'Expires', value: formatCalendarDate(claim.expiry) },
      ]}
    />
  );
}
