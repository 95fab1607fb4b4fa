import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Sheet } from '@/components/overlays/sheet';
import { PersonRow } from '@/components/people/person_row';
import { SettingsGroup } from '@/components/rows/settings_group';
import { ChoiceRow } from '@/components/rows/settings_row';
import { Screen } from '@/components/layout/screen';
import { Column } from '@/components/layout/stacks';
import type { IconName } from '@/components/visuals/icon';
import { Tag } from '@/components/visuals/tag';
import type { Role, RoleHolder } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { useSetUserRolesMutation } from '@/repositories/management_repository';
import { PeopleSearchList } from './people_search_list';

const ROLE_ROWS: { role: Role; title: string; description: string; icon: IconName }[] = [
  { role: 'staff', title: 'Staff', description: "Runs the venues they're added to", icon: 'storefront-outline' },
  { role: 'courier', title: 'Courier', description: 'Takes deliveries', icon: 'bicycle-outline' },
  { role: 'agent', title: 'Agent', description: 'Answers support, refunds and moderates', icon: 'headset-outline' },
  {
    role: 'admin',
    title: 'Admin',
    description: 'Manages venues, roles and promotions',
    icon: 'shield-checkmark-outline',
  },
];

function RoleSheet({ person, onClose }: { person: RoleHolder; onClose: () => void }): ReactElement {
  const { showError } = useFeedback();
  const [setUserRoles, { isLoading }] = useSetUserRolesMutation();
  const [roles, setRoles] = useState(person.roles);

  function toggleRole(role: Role): void {
    setRoles(roles.includes(role) ? roles.filter((other) => other !== role) : [...roles, role]);
  }

  return (
    <Sheet
      title={person.name}
      footer={
        <Button
          label="Save roles"
          isBusy={isLoading}
          onPress={() => setUserRoles({ id: person.id, body: { roles } }).unwrap().then(onClose, showError)}
        />
      }
      onClose={onClose}
    >
      <SettingsGroup>
        {ROLE_ROWS.map(({ role, ...row }) => (
          <ChoiceRow
            key={role}
            {...row}
            role="checkbox"
            isSelected={roles.includes(role)}
            onPress={() => toggleRole(role)}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}

function RoleTags({ roles }: { roles: Role[] }): ReactElement {
  return (
    <Column gap="xxs" align="flex-end">
      {ROLE_ROWS.filter(({ role }) => roles.includes(role)).map(({ title }) => (
        <Tag key={title} label={title} tone="primary" />
      ))}
    </Column>
  );
}

export function RolesScreen(): ReactElement {
  const [selectedPerson, setSelectedPerson] = useState<RoleHolder | null>(null);
  return (
    <Screen title="Roles">
      <PeopleSearchList
        renderPerson={(person) => (
          <PersonRow
            person={person}
            trailing={<RoleTags roles={person.roles} />}
            onPress={() => setSelectedPerson(person)}
          />
        )}
      />
      {selectedPerson && <RoleSheet person={selectedPerson} onClose={() => setSelectedPerson(null)} />}
    </Screen>
  );
}
