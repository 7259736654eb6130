import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { TabStrip } from '../../components/TabStrip';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useNow } from '../../hooks/useNow';
import { usePagedList } from '../../hooks/usePagedList';
import { useSession } from '../../hooks/useSession';
import { ConversationRow } from './ConversationRow';

const AGENT_TABS = [
  { value: 'support', label: 'Support' },
  { value: 'trip', label: 'Trips' },
];

const EMPTY_STATES = {
  support: {
    title: 'No support requests',
    message: 'Messages that captains and operators send to support will appear here.',
  },
  trip: { title: 'No trip chats yet', message: 'Open a trip and choose Chat to start one.' },
};

export default function ConversationsScreen() {
  const { account } = useSession();
  const { openDetail, detailParams } = useDetailNavigation();
  const now = useNow();
  const isAgent = account.role === 'agent';
  const [agentTab, setAgentTab] = useState('support');
  const list = usePagedList('listConversations', isAgent ? { kind: agentTab } : {});
  const hasOnlySupport = !isAgent && list.items.length === 1;

  return (
    <Screen
      title="Chat"
      layout="fixed"
      headerAccessory={
        isAgent && <TabStrip options={AGENT_TABS} value={agentTab} onChange={setAgentTab} />
      }
    >
      <PagedList
        isEdgeToEdge
        list={list}
        skeletonShape="row"
        renderItem={({ item }) => (
          <ConversationRow
            conversation={item}
            viewer={account}
            now={now}
            isSelected={item.id === detailParams?.conversationId}
            onPress={() => openDetail('Chat', { conversationId: item.id })}
          />
        )}
        empty={<EmptyState icon="chatbubbles-outline" {...EMPTY_STATES[agentTab]} />}
        {...(hasOnlySupport && {
          ListFooterComponent: <EmptyState icon="chatbubbles-outline" {...EMPTY_STATES.trip} />,
        })}
      />
    </Screen>
  );
}
