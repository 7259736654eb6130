import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { useConfirm } from '../../../hooks/useConfirm';
import { dismissConflict } from '../../../store/queue/conflictActions';
import { selectPassengerName } from '../../../store/trips/tripSelectors';
import { spacing } from '../../../styles/tokens';
import { describeConflict } from '../../../utils/conflictText';
import { describeRefusal } from '../../../utils/syncText';
import { joinDetails } from '../../../utils/text';
import { formatTimeOrDateTime } from '../../../utils/time';
import { ReapplyButton } from './ReapplyButton';

function describeActions(actions, passengerName) {
  const [{ conflict, seat, at, author }] = actions;
  if (!conflict) return describeRefusal(actions);
  const names = { passenger_name: passengerName, actor_name: author.name };
  return describeConflict({ ...conflict, ...names, seat, at });
}

export function ConflictCard({ conflict, now }) {
  const [action] = conflict.actions;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const passengerName = useSelector((state) => selectPassengerName(state, action));
  const { title, body } = describeActions(conflict.actions, passengerName);
  const { tripId, conversationId, tripSummary, error, text, at } = action;
  const canOpen = error?.status !== 404 && action.conflict?.reason !== 'scanned_after_reassignment';

  function openTarget() {
    if (tripId) navigation.navigate('TripDetail', { tripId });
    else navigation.navigate('Chat', { conversationId });
  }

  // The server has recorded a conflicting scan, but this device holds the only copy of a refusal.
  async function confirmDismissal() {
    const question = {
      title: 'Dismiss this conflict?',
      message: 'What was not saved is deleted from this device.',
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    if (!error || (await confirm(question))) dispatch(dismissConflict(conflict.id));
  }

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <IconTile icon="git-compare" tone="danger" size={44} />
        <Stack fill gap="xs">
          <AppText>{title}</AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {body}
          </AppText>
          {text ? <AppText variant="bodySmall">“{text}”</AppText> : null}
          <AppText variant="caption">
            {joinDetails(tripSummary?.route_name, formatTimeOrDateTime(at, now))}
          </AppText>
        </Stack>
      </Row>
      {error?.code === 'version_conflict' && <ReapplyButton conflict={conflict} />}
      <Row justify="flex-end" gap="lg" wrap>
        {canOpen && (
          <Button variant="text" label={tripId ? 'Open trip' : 'Open chat'} onPress={openTarget} />
        )}
        <Button variant="text" label="Dismiss" onPress={confirmDismissal} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingBottom: spacing.xs },
});
