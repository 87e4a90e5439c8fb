import { useTranslation } from 'react-i18next';

import { SavedRouteRow } from './SavedRouteRow';
import type { SavedRoute } from '../../../core/schemas/savedRoute';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import type { MembersById } from '../../hooks/route/useMembersById';

const SUGGESTION_COUNT = 3;

interface RouteSuggestionsProps {
  /** The likeliest first. */
  routes: SavedRoute[];
  members: MembersById;
  onApply: (route: SavedRoute) => void;
}

export function RouteSuggestions({ routes, members, onApply }: RouteSuggestionsProps) {
  const { t } = useTranslation();
  if (routes.length === 0) return null;
  return (
    <Section title={t('route.saved.suggestions')}>
      <Card isList>
        {routes.slice(0, SUGGESTION_COUNT).map((route) => (
          <SavedRouteRow
            key={route.id}
            route={route}
            members={members}
            onPress={() => onApply(route)}
          />
        ))}
      </Card>
    </Section>
  );
}
