import { useForm } from 'react-hook-form';

import { FormTextField } from '../../../components/FormTextField';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { api } from '../../../store/api';
import { requireText } from '../../../utils/formRules';
import { SaveButton } from '../editors/SaveButton';

const NAME_RULES = requireText('Enter a name for the key', 100);

export function NewApiKeySheet({ onCreate, onDismiss }) {
  const [createApiKey] = api.useCreateApiKeyMutation();
  const form = useForm({ defaultValues: { name: '' } });
  const { submit, isSubmitting, submitError } = useFormSubmit(form, async (body) =>
    onCreate(await createApiKey({ body }).unwrap()),
  );

  return (
    <Sheet
      title="New API key"
      caption="Make one for each marketplace, so that you can revoke it alone."
      onDismiss={onDismiss}
      footer={<SaveButton label="Create key" isLoading={isSubmitting} onPress={submit} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        rules={NAME_RULES}
        label="Name"
        placeholder="Who will use it"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {submitError && <Notice tone="danger" message={submitError} />}
    </Sheet>
  );
}
