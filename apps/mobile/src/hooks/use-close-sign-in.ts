import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

const SIGN_IN_ROUTE_NAMES = ['sign-in', 'auth/code', 'auth/link', 'onboarding'];

/**
 * Returns a function that removes every sign-in screen from the stack and optionally opens `nextRouteName`. It is one
 * navigation action, so the screen beneath gains focus, and resumes its guarded action, only when the flow is over.
 */
export function useCloseSignIn(): (nextRouteName?: 'onboarding' | 'sign-in') => void {
  const navigation = useNavigation();
  return (nextRouteName) =>
    navigation.dispatch((state) => {
      const otherRoutes = state.routes.filter(({ name }) => !SIGN_IN_ROUTE_NAMES.includes(name));
      const routes = nextRouteName ? [...otherRoutes, { key: nextRouteName, name: nextRouteName }] : otherRoutes;
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
}
