import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

/**
 * Returns `leaveScreen(stackAction)`, which by default pops this screen, and does nothing once it
 * is gone. Use it after an `await`: `goBack` and `replace` act on whichever screen is then on top.
 */
export function useLeaveScreen() {
  const navigation = useNavigation();
  const route = useRoute();

  return function leaveScreen(stackAction = StackActions.pop()) {
    const stack = navigation.getState();
    if (stack.routes.some(({ key }) => key === route.key)) {
      navigation.dispatch({ ...stackAction, target: stack.key });
    }
  };
}
