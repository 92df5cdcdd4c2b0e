import { SEARCHER_ROLE } from '@podmoga/domain';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Applies the route's `criteria` parameter once, after switching to the role that it belongs to.
 * @param {import('./useSearch.js').Search} search
 */
export function useRouteCriteria({ setCriteriaWithOrigin }) {
  const navigation = useNavigation();
  const { user, activeRole, setActiveRole } = useSession();
  const criteria = useRoute().params?.criteria;

  const applyCriteria = useEffectEvent(() => {
    const role = user.roles.find((name) => name === SEARCHER_ROLE[criteria.listingType]);
    if (role && role !== activeRole) {
      setActiveRole(role);
      return;
    }
    if (role) setCriteriaWithOrigin(criteria);
    navigation.setParams({ criteria: undefined });
  });

  useEffect(() => {
    if (criteria) applyCriteria();
  }, [criteria, activeRole]);
}
