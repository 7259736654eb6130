import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { getNextFieldProps } from '../../../components/CredentialFields';
import { FormTextField } from '../../../components/FormTextField';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useServices } from '../../../hooks/useServices';
import { api } from '../../../store/api';
import { requireText } from '../../../utils/formRules';
import { ClosePaneButton } from '../editors/ClosePaneButton';
import { EditorFooter } from '../editors/EditorFooter';
import { MAX_NAME_LENGTH } from '../editors/formValues';
import { CompanyCodeCard } from './CompanyCodeCard';

const CODE_RULES = {
  required: 'Enter a company code',
  pattern: {
    value: /^\s*[A-Za-z0-9-]{3,20}\s*$/,
    message: 'Use 3 to 20 letters, digits or hyphens',
  },
};

export default function CompanyEditorScreen({ navigation }) {
  const { random } = useServices();
  const [companyId] = useState(() => random.createUuid());
  const [createCompany, { data: company }] = api.useCreateCompanyMutation();
  const form = useForm({ defaultValues: { name: '', code: '' } });
  const submission = useFormSubmit(form, (values) =>
    createCompany({ body: { id: companyId, ...values } }).unwrap(),
  );
  useDiscardGuard(form.formState.isDirty && !company);

  if (company) {
    return (
      <Screen
        title={company.name}
        layout="form"
        footer={<Button label="Done" onPress={() => navigation.goBack()} />}
      >
        <Notice
          tone="success"
          title="Company created"
          message="Send the code to its operator. You approve each account under Captains."
        />
        <CompanyCodeCard company={company} />
      </Screen>
    );
  }

  return (
    <Screen
      title="New company"
      actions={<ClosePaneButton />}
      layout="form"
      footer={<EditorFooter submission={submission} label="Create company" />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Company name"
        rules={requireText('Enter the company’s name', MAX_NAME_LENGTH)}
        autoCapitalize="words"
        {...getNextFieldProps(form, 'code')}
      />
      <FormTextField
        control={form.control}
        name="code"
        label="Company code"
        hint="Staff type this when they register. It cannot be changed later."
        rules={CODE_RULES}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
