import { emailRules, MIN_PASSWORD_LENGTH, newPasswordRules } from '../utils/formRules';
import { FormTextField } from './FormTextField';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };
const CURRENT_PASSWORD_RULES = { required: 'Enter your password' };

export function EmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="Email"
      placeholder="name@company.com"
      rules={emailRules}
      inputMode="email"
      autoComplete="email"
      {...VERBATIM_INPUT}
      {...fieldProps}
    />
  );
}

export function CurrentPasswordField(fieldProps) {
  return (
    <FormTextField
      name="password"
      label="Password"
      rules={CURRENT_PASSWORD_RULES}
      secureTextEntry
      autoComplete="current-password"
      {...VERBATIM_INPUT}
      {...fieldProps}
    />
  );
}

export function NewPasswordField(fieldProps) {
  return (
    <FormTextField
      name="password"
      label="New password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      rules={newPasswordRules}
      secureTextEntry
      autoComplete="new-password"
      {...VERBATIM_INPUT}
      {...fieldProps}
    />
  );
}

/** Returns the input props that make the keyboard's return key move to the field `nextName`. */
export function getNextFieldProps(form, nextName) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}
