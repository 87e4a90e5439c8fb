import { z } from 'zod';

import { createDateRange, DATE_PRESETS, type DateRange, getPresetRange } from './dateRanges';
import {
  type DocumentKind,
  documentKindSchema,
  type DocumentStatus,
  documentStatusSchema,
} from '../../../core/schemas/document';
import { timestampSchema, titleSchema } from '../../../core/schemas/fields';
import type { SearchCriteria } from '../../../core/schemas/searchEntry';
import type { SearchDateField } from '../../../core/search/searchEntry';
import { defineRouteParam } from '../../utils/defineRouteParam';

const timeParamSchema = defineRouteParam(z.coerce.number().pipe(timestampSchema));

/** The search's text and filters. These are its route parameters, so they survive a reload. */
export const searchParamsSchema = z.object({
  text: defineRouteParam(titleSchema),
  kind: defineRouteParam(documentKindSchema),
  /** A comma-separated list. */
  status: defineRouteParam(z.string()),
  filing: defineRouteParam(z.literal('awaiting')),
  date: defineRouteParam(z.literal('signed')),
  period: defineRouteParam(z.enum(DATE_PRESETS)),
  from: timeParamSchema,
  to: timeParamSchema,
});
export type SearchParams = Partial<z.infer<typeof searchParamsSchema>>;

export interface DateFilter extends DateRange {
  field: SearchDateField;
}

export interface SearchFilters {
  kind: DocumentKind | null;
  /** Empty for any status. */
  statuses: DocumentStatus[];
  date: DateFilter | null;
  isAwaitingFiling: boolean;
}

export const NO_FILTERS: SearchFilters = {
  kind: null,
  statuses: [],
  date: null,
  isAwaitingFiling: false,
};

export function hasActiveFilter(filters: SearchFilters): boolean {
  return Object.values(toSearchParams(filters)).some((value) => value !== undefined);
}

function toDateFilter(params: SearchParams, now: number): DateFilter | null {
  const { date: field = 'created', period, from = null, to = null } = params;
  if (period) return { field, ...getPresetRange(period, now) };
  return from === null && to === null ? null : { field, ...createDateRange('custom', from, to) };
}

export function toSearchFilters(params: SearchParams, now: number): SearchFilters {
  const statusNames = params.status?.split(',') ?? [];
  return {
    kind: params.kind ?? null,
    statuses: documentStatusSchema.options.filter((status) => statusNames.includes(status)),
    date: toDateFilter(params, now),
    isAwaitingFiling: params.filing === 'awaiting',
  };
}

/** A filter that is off becomes undefined, which removes its parameter. */
export function toSearchParams(filters: SearchFilters): SearchParams {
  const { kind, statuses, date, isAwaitingFiling } = filters;
  const customRange = date?.name === 'custom' ? date : undefined;
  return {
    kind: kind ?? undefined,
    status: statuses.join(',') || undefined,
    filing: isAwaitingFiling ? 'awaiting' : undefined,
    date: date?.field === 'signed' ? 'signed' : undefined,
    period: DATE_PRESETS.find((preset) => preset === date?.name),
    from: customRange?.from ?? undefined,
    to: customRange?.to ?? undefined,
  };
}

export function toFilterCriteria({
  date,
  ...filters
}: SearchFilters): Omit<SearchCriteria, 'workspaceId' | 'text'> {
  const createdRange = date?.field === 'created' ? date : undefined;
  const signedRange = date?.field === 'signed' ? date : undefined;
  return {
    ...filters,
    status: null,
    createdFrom: createdRange?.from ?? null,
    createdTo: createdRange?.to ?? null,
    signedFrom: signedRange?.from ?? null,
    signedTo: signedRange?.to ?? null,
  };
}
