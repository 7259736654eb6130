import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabStrip } from '../../components/TabStrip';
import { useSession } from '../../hooks/useSession';
import { api } from '../../store/api';
import { NotificationBell } from '../messages/NotificationBell';
import { AgentBar } from './dashboard/AgentBar';
import { BookingsTab } from './dashboard/BookingsTab';
import { BusesTab } from './dashboard/BusesTab';
import { CaptainsTab } from './dashboard/CaptainsTab';
import { RoutesTab } from './dashboard/RoutesTab';
import { TripsTab } from './dashboard/TripsTab';
import { useCreateFlow } from './dashboard/useCreateFlow';
import { NO_COMPANIES } from './emptyStates';

const TABS = [
  { value: 'trips', label: 'Trips', Tab: TripsTab },
  { value: 'buses', label: 'Buses', Tab: BusesTab },
  { value: 'routes', label: 'Routes', Tab: RoutesTab },
  { value: 'captains', label: 'Captains', Tab: CaptainsTab },
  { value: 'bookings', label: 'Bookings', Tab: BookingsTab },
];

export default function OperationsScreen() {
  const { account } = useSession();
  const isAgent = account.role === 'agent';
  const [tabName, setTabName] = useState('trips');
  const [companyFilter, setCompanyFilter] = useState(null);
  const [accountStatus, setAccountStatus] = useState(undefined);
  const companyId = companyFilter?.id;
  const { startCreate, openMenu, sheet } = useCreateFlow({ role: account.role, companyId });
  const { data: companyPage } = api.useListCompaniesQuery({ limit: 1 }, { skip: !isAgent });
  const { Tab } = TABS.find((tab) => tab.value === tabName);

  function showPendingAccounts() {
    setCompanyFilter(null);
    setAccountStatus('pending');
    setTabName('captains');
  }

  return (
    <Screen
      eyebrow={account.company?.name ?? 'Waybill support'}
      title="Operations"
      layout="fixed"
      actions={
        <>
          <IconButton variant="accent" icon="add" label="Create" onPress={openMenu} />
          <NotificationBell />
        </>
      }
      headerAccessory={
        <>
          <TabStrip options={TABS} value={tabName} onChange={setTabName} />
          {isAgent && (
            <AgentBar
              company={companyFilter}
              onCompanyChange={setCompanyFilter}
              onCreateCompany={() => startCreate('company')}
              onShowPending={showPendingAccounts}
            />
          )}
        </>
      }
    >
      {companyPage?.items.length === 0 && tabName !== 'captains' ? (
        <EmptyState {...NO_COMPANIES} onAction={() => startCreate('company')} />
      ) : (
        <Tab
          company={isAgent ? companyFilter : account.company}
          companyId={companyId}
          accountStatus={accountStatus}
          onAccountStatusChange={setAccountStatus}
          onCreate={startCreate}
        />
      )}
      {sheet}
    </Screen>
  );
}
