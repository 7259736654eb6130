import { useSelector } from 'react-redux';

import {
  changePassword,
  checkApproval,
  deleteAccount,
  register,
  signIn,
  signOut,
} from '../store/session/accountActions';
import {
  selectAccount,
  selectEndReason,
  selectIsStaff,
  selectSessionStatus,
} from '../store/session/sessionSlice';
import { useBoundActions } from './useBoundActions';

const ACTIONS = { signIn, register, checkApproval, signOut, changePassword, deleteAccount };

/** `status` is `restoring`, `signed_out`, `awaiting_approval` or `signed_in`. */
export function useSession() {
  return {
    status: useSelector(selectSessionStatus),
    account: useSelector(selectAccount),
    isStaff: useSelector(selectIsStaff),
    endReason: useSelector(selectEndReason),
    ...useBoundActions(ACTIONS),
  };
}
