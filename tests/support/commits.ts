import { vi } from 'vitest';

import { UnitOfWork } from '../../functions/src/store/UnitOfWork';

/** Passes the next commit of a server in this process to `intercept`, which decides when it runs. */
export function interceptNextCommit(
  intercept: (commit: () => Promise<void>) => Promise<void>,
): void {
  const spy = vi.spyOn(UnitOfWork.prototype, 'commit').mockImplementation(function (
    this: UnitOfWork,
  ) {
    spy.mockRestore();
    return intercept(() => this.commit());
  });
}

/** Sends each commit twice, as the Firestore client does after a lost reply. */
export function repeatEveryCommit(): void {
  const { commit } = UnitOfWork.prototype;
  vi.spyOn(UnitOfWork.prototype, 'commit').mockImplementation(async function (this: UnitOfWork) {
    await commit.call(this);
    await commit.call(this);
  });
}
