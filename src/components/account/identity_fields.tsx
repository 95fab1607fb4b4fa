import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormField } from '@/components/forms/form_field';
import { Column } from '@/components/layout/stacks';

export interface IdentityValues {
  name: string;
  username: string;
  phone: string;
}

/** The name, username and phone fields of the form that a `FormProvider` supplies. */
export function IdentityFields({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const { control } = useFormContext<IdentityValues>();
  const sharedProps = { control, onSubmitEditing: onSubmit };
  return (
    <Column gap="lg">
      <FormField
        {...sharedProps}
        name="name"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        invalidMessage="Enter your name, in up to 80 characters."
      />
      <FormField
        {...sharedProps}
        name="username"
        label="Username"
        prefix="@"
        autoCapitalize="none"
        autoCorrect={false}
        hint="Friends find you by this."
        invalidMessage="Use 3 to 20 letters, numbers or underscores."
      />
      <FormField
        {...sharedProps}
        name="phone"
        label="Phone number"
        inputMode="tel"
        autoComplete="tel"
        hint="Shared with the kitchen and your courier, only during an order."
      />
    </Column>
  );
}
