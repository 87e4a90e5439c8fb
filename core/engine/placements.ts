import { assertThat } from '../errors';
import { listPlanParticipants, type PlanParticipant } from './planEditing';
import type { FileInfo } from '../schemas/file';
import type { RoutePlan } from '../schemas/route';
import type { Placement } from '../schemas/signatureMark';

/** Allows for floating-point error in the sum of a box's offset and size. */
const PAGE_EDGE = 1 + 1e-6;

export interface PlanSigner extends PlanParticipant {
  /** One person can sign in several steps, with a box for each. */
  key: string;
  stepIndex: number;
}

function getSignerKey(stepIndex: number, userId: string): string {
  return `${stepIndex}:${userId}`;
}

export function listPlanSigners(steps: RoutePlan): PlanSigner[] {
  return steps.flatMap(({ participants }, stepIndex) =>
    participants
      .filter(({ role }) => role === 'signer')
      .map((signer) => ({ ...signer, stepIndex, key: getSignerKey(stepIndex, signer.userId) })),
  );
}

/** Omits the field where there is no box, because Firestore cannot store `undefined`. */
export function setPlacement(
  { userId, role }: PlanParticipant,
  placement: Placement | null | undefined,
): PlanParticipant {
  return { userId, role, ...(role === 'signer' && placement && { placement }) };
}

/** Boxes by `PlanSigner.key`. Null removes a signer's box. */
export type PlacementEdits = Record<string, Placement | null>;

export function applyPlacementEdits(steps: RoutePlan, edits: PlacementEdits): RoutePlan {
  return steps.map(({ mode, participants }, stepIndex) => ({
    mode,
    participants: participants.map((participant) => {
      const placement = edits[getSignerKey(stepIndex, participant.userId)];
      return placement === undefined ? participant : setPlacement(participant, placement);
    }),
  }));
}

/** A box belongs to one file, so a route loses its boxes wherever it is used with another. */
export function removePlacements(steps: RoutePlan): RoutePlan {
  return steps.map(({ mode, participants }) => ({
    mode,
    participants: participants.map((participant) => setPlacement(participant, null)),
  }));
}

export function countPlacements(steps: RoutePlan): number {
  return listPlanParticipants(steps).filter(({ placement }) => placement).length;
}

export function assertPlacementsValid(steps: RoutePlan, file: FileInfo | null): void {
  for (const { role, placement } of listPlanParticipants(steps)) {
    if (!placement) continue;
    const { page, x, y, width, height } = placement;
    assertThat(
      role === 'signer',
      'placement_not_signer',
      `A participant with \`role\` ${role} has a \`placement\``,
    );
    assertThat(file, 'file_missing', 'A `placement` requires a stored file');
    assertThat(
      page <= file.pageCount,
      'placement_off_page',
      `\`placement.page\` ${page} exceeds \`pageCount\` ${file.pageCount}`,
    );
    assertThat(
      x + width <= PAGE_EDGE && y + height <= PAGE_EDGE,
      'placement_off_page',
      `\`x + width\` ${x + width} or \`y + height\` ${y + height} of a \`placement\` exceeds 1`,
    );
  }
}
