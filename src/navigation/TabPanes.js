import { CommonActions } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { DetailPaneContext } from '../hooks/useDetailNavigation';
import { colors } from '../styles/tokens';
import { getDetailScreens } from './detailScreens';
import { getStackIndex, ScreenFrame } from './ScreenFrame';
import { useStackOptions } from './useStackOptions';
import { useTabLayout } from './useTabLayout';

const PaneStack = createStackNavigator();

// The pane does not list this screen, so navigating to it reaches the root stack.
const FULL_WIDTH_SCREEN = 'ScanTickets';

/**
 * A tab's home screen beside a stack of detail screens. A phone shows only the home and opens
 * details over the tabs. Both panes stay mounted when the window resizes, so no input is lost.
 */
export function TabPanes({ tab, isStaff }) {
  const { isSplit, detailWidth } = useTabLayout();
  const stackOptions = useStackOptions();
  const screens = getDetailScreens(isStaff).filter(([name]) => name !== FULL_WIDTH_SCREEN);

  function renderDetailFrame({ navigation, route, children }) {
    const isBesideItsList = isSplit && getStackIndex(navigation, route) <= 1;
    return (
      <ScreenFrame
        onBack={isBesideItsList ? undefined : () => navigation.goBack()}
        hasBanner={!isSplit}
        isAboveTabBar={!isSplit}
        width={detailWidth}
      >
        {children}
      </ScreenFrame>
    );
  }

  return (
    <PaneStack.Navigator
      screenOptions={{ ...stackOptions, animation: 'none', gestureEnabled: false }}
      screenLayout={renderDetailFrame}
      layout={({ state, navigation, children }) => (
        <Panes Home={tab.Home} routes={state.routes} paneNavigation={navigation}>
          {children}
        </Panes>
      )}
    >
      <PaneStack.Screen name="NoDetail">
        {() =>
          isSplit && (
            <View style={styles.noDetail}>
              <EmptyState icon={`${tab.icon}-outline`} title={tab.noDetailText} />
            </View>
          )
        }
      </PaneStack.Screen>
      {screens.map(([name, component]) => (
        <PaneStack.Screen key={name} name={name} component={component} />
      ))}
    </PaneStack.Navigator>
  );
}

function Panes({ Home, routes, paneNavigation, children }) {
  const { isSplit, listWidth } = useTabLayout();
  const [emptyRoute, detailRoute] = routes;

  const openDetail = useCallback(
    (name, params) =>
      paneNavigation.dispatch(
        CommonActions.reset({ index: 1, routes: [emptyRoute, { name, params }] }),
      ),
    [paneNavigation, emptyRoute],
  );
  const pane = useMemo(
    () => ({
      isSplit: true,
      openDetail,
      detailName: detailRoute?.name,
      detailParams: detailRoute?.params,
    }),
    [openDetail, detailRoute],
  );

  const splitListStyle = [styles.splitList, { width: listWidth }];
  const phoneListStyle = detailRoute ? styles.hidden : styles.fill;
  return (
    <View style={styles.panes}>
      <View style={isSplit ? splitListStyle : phoneListStyle}>
        <DetailPaneContext value={isSplit ? pane : null}>
          <ScreenFrame hasBanner isAboveTabBar={!isSplit} width={listWidth}>
            <Home />
          </ScreenFrame>
        </DetailPaneContext>
      </View>
      <View style={isSplit || detailRoute ? styles.fill : styles.hidden}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  hidden: { display: 'none' },
  splitList: { borderRightWidth: 1, borderColor: colors.divider },
  noDetail: { flex: 1, justifyContent: 'center' },
});
