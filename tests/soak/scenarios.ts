import fc from 'fast-check';

import { type RoutePlan, stepModeSchema } from '../../core/schemas/route';

function createChanceArbitrary(percent: number): fc.Arbitrary<boolean> {
  return fc.nat(99).map((value) => value < percent);
}

/** Up to three steps of up to three people, each person once. */
function createRouteArbitrary(userIds: string[]): fc.Arbitrary<RoutePlan> {
  const participant = fc.record({
    userId: fc.constantFrom(...userIds),
    role: fc.constantFrom('coordinator', 'coordinator', 'signer', 'signer', 'observer'),
  });
  const step = fc.record({
    mode: fc.constantFrom(...stepModeSchema.options),
    participants: fc.array(participant, { minLength: 1, maxLength: 3 }),
  });
  return fc.array(step, { minLength: 1, maxLength: 3 }).filter((steps) => {
    const participants = steps.flatMap((routeStep) => routeStep.participants);
    const uniqueCount = new Set(participants.map(({ userId }) => userId)).size;
    return (
      uniqueCount === participants.length && participants.some(({ role }) => role === 'signer')
    );
  });
}

/** What happens to each document. The same seed gives the same scenarios. */
export function createScenarios(userIds: string[], documentCount: number, seed: number) {
  const scenario = fc.record({
    initiatorId: fc.constantFrom(...userIds),
    steps: createRouteArbitrary(userIds),
    /** Ends the first round early. A participant returns or declines, as their role allows. */
    interruption: fc.oneof(
      { weight: 3, arbitrary: fc.constant(null) },
      {
        weight: 1,
        arbitrary: fc.record({
          turnIndex: fc.nat(1),
          by: fc.constantFrom('participant', 'participant', 'initiator'),
        }),
      },
    ),
    batch: fc.constantFrom(null, null, null, null, 'finished', 'abandoned'),
    hasLargeFile: createChanceArbitrary(3),
    hasDeadline: createChanceArbitrary(40),
    changesDeadline: createChanceArbitrary(25),
    /** What becomes of the turn that each round's first holder passes on. */
    delegation: fc.constantFrom(null, null, 'kept', 'takenBack'),
    hasComment: createChanceArbitrary(30),
    hasDeletedDraft: createChanceArbitrary(5),
    isCompletedByInitiator: createChanceArbitrary(50),
    /** Nobody acts, so the first request stays true and its mail must arrive. */
    isLeftPending: createChanceArbitrary(15),
  });
  return fc.sample(scenario, { seed, numRuns: documentCount, unbiased: true });
}

export type Scenario = ReturnType<typeof createScenarios>[number];
