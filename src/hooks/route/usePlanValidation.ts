import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MembersById } from './useMembersById';
import type { Plan } from '../../../core/engine/planEditing';
import { findRouteErrors, type RouteError } from '../../../core/engine/routeValidation';
import { useNow } from '../useNow';

/** A plan's errors as a form shows them. An incomplete plan has none until `validate` is called. */
export function usePlanValidation(plan: Plan, members: MembersById) {
  const { t } = useTranslation();
  const now = useNow();
  const [hasFailed, setHasFailed] = useState(false);
  const errors = findRouteErrors(plan, members, now);
  const lastError = errors.at(-1);
  if (hasFailed && !lastError) setHasFailed(false);

  function describeError({ code, stepIndex }: RouteError): string {
    return stepIndex === undefined
      ? t(`errors.${code}`)
      : t('route.checkStep', { stepNumber: stepIndex + 1 });
  }

  return {
    errors: errors.filter(
      ({ code }) => hasFailed || (code !== 'route_empty_step' && code !== 'route_no_signer'),
    ),
    /** For the footer, because the invalid step or field can be scrolled out of view. */
    summary: hasFailed && lastError ? describeError(lastError) : null,
    validate(): boolean {
      setHasFailed(lastError !== undefined);
      return lastError === undefined;
    },
  };
}
