import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { authScreens, AwaitingApprovalScreen } from '../screens/auth';
import { PushBanner } from '../screens/messages';
import { navigationTheme } from '../styles/theme';
import { colors } from '../styles/tokens';
import { getDetailScreens } from './detailScreens';
import { HomeTabs } from './HomeTabs';
import { getStackIndex, ScreenFrame } from './ScreenFrame';
import { useStackOptions } from './useStackOptions';

const RootStack = createStackNavigator();

function getScreens(status, isStaff) {
  if (status === 'signed_in') return [['Home', HomeTabs], ...getDetailScreens(isStaff)];
  if (status === 'awaiting_approval') return [['AwaitingApproval', AwaitingApprovalScreen]];
  return Object.entries(authScreens);
}

export function RootNavigator() {
  const { status, isStaff } = useSession();
  const { splashScreen } = useServices();
  const stackOptions = useStackOptions();
  const isRestoring = status === 'restoring';
  const isSignedIn = status === 'signed_in';

  useEffect(() => {
    if (!isRestoring) splashScreen.hide();
  }, [isRestoring, splashScreen]);

  function renderFrame({ navigation, route, children }) {
    return (
      <ScreenFrame
        onBack={getStackIndex(navigation, route) > 0 ? () => navigation.goBack() : undefined}
        hasBanner={isSignedIn}
      >
        {children}
      </ScreenFrame>
    );
  }

  if (isRestoring) return null;
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.root}>
      {/* The key drops the history, and every screen's data with it, when the session changes. */}
      <NavigationContainer key={status} theme={navigationTheme}>
        <RootStack.Navigator screenOptions={stackOptions} screenLayout={renderFrame}>
          {getScreens(status, isStaff).map(([name, component]) => (
            <RootStack.Screen key={name} name={name} component={component} />
          ))}
        </RootStack.Navigator>
        {isSignedIn && <PushBanner />}
      </NavigationContainer>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
