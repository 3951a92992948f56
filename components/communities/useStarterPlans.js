import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STARTER_COUNTS, starterGroups } from '../../domain/starterGroups';

/** Gives `starterFor(type)`. Each type keeps its own plan, so trying another loses no edits. */
export function useStarterPlans() {
  const { t } = useTranslation();
  const [plans, setPlans] = useState({});
  return (type) => {
    const plan = plans[type] ?? { wanted: true, counts: STARTER_COUNTS[type], extraClasses: [], edits: {} };
    return {
      plan,
      groups: plan.wanted ? starterGroups(plan, t) : [],
      onChange: (changes) => setPlans({ ...plans, [type]: { ...plan, ...changes } }),
    };
  };
}
