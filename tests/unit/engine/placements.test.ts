import { describe, expect, it } from 'vitest';

import { EngineDriver, INITIATOR_ID } from './engineDriver';
import { toGuestView } from '../../../core/engine/guestView';
import {
  applyPlacementEdits,
  listPlanSigners,
  setPlacement,
} from '../../../core/engine/placements';
import { listParticipants } from '../../../core/engine/selectors';
import { createPlacedStep, PLACEMENT } from '../../support/placements';
import { createSequentialStep } from '../../support/routes';

const SAM = { userId: 'sam' };

describe('sending a route with a placement', () => {
  it('gives it to the signer', () => {
    const { state } = new EngineDriver().send([createPlacedStep(SAM)]);
    expect(listParticipants(state)[0].placement).toEqual(PLACEMENT);
  });

  it("keeps it in a guest's view", () => {
    const { state } = new EngineDriver().send([createPlacedStep({ userId: 'guest' })]);
    expect(listParticipants(toGuestView(state))[0].placement).toEqual(PLACEMENT);
  });

  it('keeps it after the signature', () => {
    const driver = new EngineDriver();
    driver.send([createPlacedStep(SAM)]);
    expect(listParticipants(driver.act('sam', 'sign').state)[0].placement).toEqual(PLACEMENT);
  });

  it('accepts a box in the bottom right corner of the last page', () => {
    const step = createPlacedStep(SAM, { page: 3, x: 0.7, y: 0.93, width: 0.3, height: 0.07 });
    expect(new EngineDriver().send([step]).state.status).toBe('under_review');
  });

  it.each([{ page: 4 }, { x: 0.8, width: 0.3 }, { y: 0.95, height: 0.1 }])(
    'refuses a box with %j as off the page',
    (changes) => {
      expect(() => new EngineDriver().send([createPlacedStep(SAM, changes)])).toThrow(
        expect.objectContaining({ code: 'placement_off_page' }),
      );
    },
  );

  it.each(['coordinator', 'observer'] as const)('refuses the box of a %s', (role) => {
    const step = createPlacedStep(SAM);
    step.participants.push({ userId: 'cora', role, placement: PLACEMENT });
    expect(() => new EngineDriver().send([step])).toThrow(
      expect.objectContaining({ code: 'placement_not_signer' }),
    );
  });
});

describe('the plan of a returned document', () => {
  function createReturnedDocument(): EngineDriver {
    const driver = new EngineDriver();
    driver.send([createSequentialStep(['coordinator', { userId: 'cora' }]), createPlacedStep(SAM)]);
    driver.act('cora', 'return');
    return driver;
  }

  it('keeps its placements for the same file', () => {
    expect(createReturnedDocument().state.plan.steps[1]).toEqual(createPlacedStep(SAM));
  });

  it('loses its placements when the file is replaced', () => {
    const { state } = createReturnedDocument().replaceFile(INITIATOR_ID);
    expect(state.plan.steps[1]).toStrictEqual(createSequentialStep(['signer', SAM]));
  });
});

describe('editing placements', () => {
  it('changes one turn of a person who signs in two steps', () => {
    const steps = [createPlacedStep(SAM), createPlacedStep(SAM)];
    const [, { key }] = listPlanSigners(steps);
    expect(applyPlacementEdits(steps, { [key]: null })).toStrictEqual([
      createPlacedStep(SAM),
      createSequentialStep(['signer', SAM]),
    ]);
  });

  it('drops the box of a signer who becomes a coordinator', () => {
    const coordinator = { userId: 'sam', role: 'coordinator' } as const;
    expect(setPlacement(coordinator, PLACEMENT)).toStrictEqual(coordinator);
  });
});
