import { useSession } from '@podmoga/mobile/core/session/index.js';
import { StackActions } from '@react-navigation/native';

/**
 * @param {{dispatch: (action: object) => void}} navigation
 * @returns {(target: import('@podmoga/domain').NotificationTarget) => void} Switches to the
 *   target's role and opens its screen.
 */
export function useOpenTarget(navigation) {
  const { user, setActiveRole } = useSession();
  return ({ role, screen, params }) => {
    if (user.roles.includes(role)) setActiveRole(role);
    const createAction = screen === 'Home' ? StackActions.popTo : StackActions.push;
    navigation.dispatch(createAction(screen, params));
  };
}
