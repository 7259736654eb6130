import { useNavigation } from '@react-navigation/native';
import { use } from 'react';

import { IconButton } from '../../../components/IconButton';
import { ScreenContext } from '../../../utils/uiContexts';

/** A header action for the first screen of a tablet's detail pane, which has no Back button. */
export function ClosePaneButton() {
  const navigation = useNavigation();
  const { onBack } = use(ScreenContext);
  if (onBack) return null;

  return (
    <IconButton
      icon="close"
      label="Close panel"
      color="textSecondary"
      onPress={() => navigation.goBack()}
    />
  );
}
