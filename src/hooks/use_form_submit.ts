import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { toAppError } from '@/lib/errors/app_error';
import { useErrorFormatter } from './use_error_formatter';
import { useFeedback } from './use_feedback';

/**
 * Returns a form's submit handler. The server owns the rules: a refusal that names a field of the form is shown
 * beside that field, and any other in the snackbar. The typed values stay.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<unknown>,
): () => void {
  const formatError = useErrorFormatter();
  const { showError } = useFeedback();

  function showRefusal(failure: unknown): void {
    const error = toAppError(failure);
    const formFields = (error.errors ?? [])
      .map(({ field }) => field)
      .filter((field) => get(form.getValues(), field) !== undefined);
    if (formFields.length === 0) showError(failure);
    for (const field of formFields) {
      // Without a message, the field shows its own `invalidMessage`.
      const message = error.code === 'validation_failed' ? '' : formatError(error);
      form.setError(field as FieldPath<Values>, { message }, { shouldFocus: field === formFields[0] });
    }
  }

  const submitForm = form.handleSubmit((values) => saveValues(values).catch(showRefusal));
  const { isSubmitting } = form.formState;
  return () => {
    if (!isSubmitting) void submitForm();
  };
}
