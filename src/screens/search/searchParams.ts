import { z } from 'zod';

import { createDateRange, DATE_PRESETS, type DateRange, getPresetRange } from './dateRanges';
import {
  type DocumentKind,
  documentKindSchema,
  type DocumentStatus,
  documentStatusSchema,
} from '../../../core/schemas/document';
import { timestampSchema, titleSchema } from '../../../core/schemas/fields';
import { defineRouteParam } from '../../utils/defineRouteParam';

const timeParamSchema = defineRouteParam(z.coerce.number().pipe(timestampSchema));

/** The search's text and filters. These are its route parameters, so they survive a reload. */
export const searchParamsSchema = z.object({
  text: defineRouteParam(titleSchema),
  kind: defineRouteParam(documentKindSchema),
  status: defineRouteParam(documentStatusSchema),
  filing: defineRouteParam(z.literal('awaiting')),
  period: defineRouteParam(z.enum(DATE_PRESETS)),
  from: timeParamSchema,
  to: timeParamSchema,
});
export type SearchParams = Partial<z.infer<typeof searchParamsSchema>>;

export interface SearchFilters {
  kind: DocumentKind | null;
  status: DocumentStatus | null;
  dateRange: DateRange | null;
  isAwaitingFiling: boolean;
}

export const NO_FILTERS: SearchFilters = {
  kind: null,
  status: null,
  dateRange: null,
  isAwaitingFiling: false,
};

function toDateRange({ period, from, to }: SearchParams, now: number): DateRange | null {
  if (period) return getPresetRange(period, now);
  return from === undefined || to === undefined ? null : createDateRange('custom', from, to);
}

export function toSearchFilters(params: SearchParams, now: number): SearchFilters {
  return {
    kind: params.kind ?? null,
    status: params.status ?? null,
    dateRange: toDateRange(params, now),
    isAwaitingFiling: params.filing === 'awaiting',
  };
}

/** A filter that is off becomes undefined, which removes its parameter. */
export function toSearchParams(filters: SearchFilters): SearchParams {
  const { kind, status, dateRange, isAwaitingFiling } = filters;
  const customRange = dateRange?.name === 'custom' ? dateRange : undefined;
  return {
    kind: kind ?? undefined,
    status: status ?? undefined,
    filing: isAwaitingFiling ? 'awaiting' : undefined,
    period: DATE_PRESETS.find((preset) => preset === dateRange?.name),
    from: customRange?.from,
    to: customRange?.to,
  };
}
