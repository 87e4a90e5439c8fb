import { describe, expect, it } from 'vitest';

import { foldViews } from './foldViews';
import type { AuditAction, AuditEvent } from '../schemas/auditEvent';

/** Newest first. The oldest event is at time 1. */
function createEvents(...pairs: [userName: string, action: AuditAction][]): AuditEvent[] {
  return pairs.map(
    ([userName, action], index) =>
      ({ id: String(index), userName, action, at: pairs.length - index }) as AuditEvent,
  );
}

describe('foldViews', () => {
  it('folds consecutive views into one entry that keeps the name and time of each', () => {
    const entries = foldViews(
      createEvents(['Ada', 'viewed'], ['Ben', 'viewed'], ['Ada', 'viewed']),
    );
    expect(entries).toMatchObject([
      {
        events: [
          { userName: 'Ada', at: 3 },
          { userName: 'Ben', at: 2 },
          { userName: 'Ada', at: 1 },
        ],
      },
    ]);
  });

  it('ends a run at any other action', () => {
    const entries = foldViews(
      createEvents(['Ada', 'viewed'], ['Ada', 'signed'], ['Ada', 'viewed']),
    );
    expect(entries.map(({ events }) => events[0].action)).toEqual(['viewed', 'signed', 'viewed']);
  });

  it('does not fold repeats of other actions', () => {
    expect(foldViews(createEvents(['Ada', 'signed'], ['Ben', 'signed']))).toHaveLength(2);
  });
});
