import { act, screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '../../test/support/jest/render';
import { useConfirm } from '../hooks/useConfirm';
import { useSession } from '../hooks/useSession';
import { signOut } from '../store/session/accountActions';
import { Button } from './Button';

function NoShowButton({ onAnswer }) {
  const confirm = useConfirm();
  const dialog = { title: 'Mark Meera Nair as no-show?', confirmLabel: 'Yes' };
  return <Button label="No-show" onPress={() => confirm(dialog).then(onAnswer)} />;
}

function SignedInScreen({ onAnswer }) {
  return useSession().status === 'signed_in' && <NoShowButton onAnswer={onAnswer} />;
}

test('a dialog is cancelled when the session of its screen ends', async () => {
  const onAnswer = jest.fn();
  const { store } = await renderComponent(<SignedInScreen onAnswer={onAnswer} />, {
    routes: { 'POST /auth/logout': {} },
  });
  await userEvent.press(screen.getByRole('button', { name: 'No-show' }));
  await screen.findByText(/Meera Nair/);

  await act(() => store.dispatch(signOut()));

  expect(screen.queryByText(/Meera Nair/)).toBeNull();
  expect(onAnswer).toHaveBeenCalledWith(false);
});
