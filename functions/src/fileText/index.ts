import { comparisonRoute, getComparisonUrl } from './downloadComparison';
import { getTextUrl, textRoute } from './downloadText';

export const fileTextHandlers = { getComparisonUrl, getTextUrl };
export const fileTextRoutes = [comparisonRoute, textRoute];
