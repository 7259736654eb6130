const APPROVE = {
  label: 'Approve',
  status: 'approved',
  variant: 'primary',
  result: 'Account approved',
  consequence: 'They can sign in right away, and are told by email.',
};

const REJECT = {
  label: 'Reject',
  status: 'rejected',
  variant: 'dangerText',
  result: 'Account rejected',
  consequence: 'They cannot use Waybill, and are told by email. You can still approve them later.',
};

const SUSPEND = {
  label: 'Suspend',
  status: 'suspended',
  variant: 'danger',
  result: 'Account suspended',
  consequence: 'They are signed out on every device until you reinstate them.',
};

const REINSTATE = {
  label: 'Reinstate',
  status: 'approved',
  variant: 'primary',
  result: 'Account reinstated',
  consequence: 'They can sign in again right away.',
};

/** What an agent can do to an account, by its current status. */
export const ACCOUNT_ACTIONS = {
  pending: [APPROVE, REJECT],
  approved: [SUSPEND],
  rejected: [APPROVE],
  suspended: [REINSTATE],
};
