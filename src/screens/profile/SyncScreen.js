import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { readableColumnStyle, Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useNow } from '../../hooks/useNow';
import {
  selectConflicts,
  selectSyncedActions,
  selectWaitingActions,
} from '../../store/queue/queueSelectors';
import { spacing } from '../../styles/tokens';
import { ActionRow } from './sync/ActionRow';
import { ConflictCard } from './sync/ConflictCard';
import { RetryButton } from './sync/RetryButton';

const getRowType = ({ type }) => type;

function buildSection(label, type, records, detail = String(records.length)) {
  if (records.length === 0) return [];
  const rows = records.map((record) => ({ id: record.id, type, record }));
  return [{ id: label, type: 'label', label, detail }, ...rows];
}

function renderRow({ type, record, label, detail }, now) {
  if (type === 'conflict') return <ConflictCard conflict={record} now={now} />;
  if (type === 'action') return <ActionRow action={record} now={now} />;
  return <SectionLabel label={label} detail={detail} style={styles.label} />;
}

export default function SyncScreen() {
  const conflicts = useSelector(selectConflicts);
  const waitingActions = useSelector(selectWaitingActions);
  const syncedActions = useSelector(selectSyncedActions);
  const now = useNow();
  const items = useMemo(
    () => [
      ...buildSection('Conflicts', 'conflict', conflicts),
      ...buildSection('Waiting to upload', 'action', waitingActions),
      ...buildSection('Synced', 'action', [...syncedActions].reverse(), 'Last 24 hours'),
    ],
    [conflicts, waitingActions, syncedActions],
  );

  return (
    <Screen
      title="Sync"
      caption="Work saved on this device"
      layout="fixed"
      contentStyle={readableColumnStyle}
      footer={waitingActions.length > 0 && <RetryButton />}
    >
      <PagedList
        list={{ items }}
        gap={0}
        tabIndex={0}
        getItemType={getRowType}
        extraData={now}
        renderItem={({ item }) => renderRow(item, now)}
        empty={
          <EmptyState
            icon="cloud-done-outline"
            title="Everything is synced"
            message="Without signal, your scans, status changes, notes and messages wait here. They upload by themselves when it returns."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: spacing.sm },
});
