import { FilterChips } from '../../../components/FilterChips';
import { ACCOUNT_STATUSES, ROLES } from '../../../utils/labels';
import { CompanyCodeCard } from '../accounts/CompanyCodeCard';
import { getInitials } from '../accounts/getInitials';
import { RecordList } from './RecordList';

const STATUS_FILTERS = [
  { value: undefined, label: 'All' },
  ...Object.entries(ACCOUNT_STATUSES).map(([value, { label }]) => ({ value, label })),
];

export function CaptainsTab({ company, companyId, accountStatus, onAccountStatusChange }) {
  function toAccountCard(account) {
    const role = ROLES[account.role];
    return {
      tile: { text: getInitials(account.name), tone: role.tone },
      label: account.name,
      caption: role.label,
      companyName: company ? undefined : account.company?.name,
      status: ACCOUNT_STATUSES[account.status],
    };
  }

  return (
    <RecordList
      endpointName="listAccounts"
      args={{ companyId, status: accountStatus }}
      searchPlaceholder="Name or email"
      header={company && <CompanyCodeCard company={company} />}
      filters={
        <FilterChips
          label="Account status"
          options={STATUS_FILTERS}
          value={accountStatus}
          onChange={onAccountStatusChange}
        />
      }
      emptyState={{
        icon: 'people-outline',
        title: accountStatus ? `No ${accountStatus} accounts` : 'Nobody has registered yet',
        message: 'People appear here once they register with a company code.',
      }}
      toCard={toAccountCard}
      toDetail={(account) => ['AccountDetail', { account }]}
      getOpenId={(params) => params.account?.id}
    />
  );
}
