import { describe, expect, it } from 'vitest';

import { listBarActions, listMenuActions } from './actionLists';
import { setArchived } from '../../../../core/engine/drafting';
import type { DocumentState } from '../../../../core/schemas/document';
import { createSequentialStep } from '../../../../tests/support/routes';
import { EngineDriver, INITIATOR_ID } from '../../../../tests/unit/engine/engineDriver';

function createSentDocument(): EngineDriver {
  const driver = new EngineDriver();
  driver.send([
    createSequentialStep(
      ['coordinator', { userId: 'cora' }],
      ['signer', { userId: 'sam' }],
      ['observer', { userId: 'otto' }],
    ),
  ]);
  return driver;
}

function createContext(state: DocumentState, userId: string, { isFileChanged = false } = {}) {
  return { state, userId, isFileChanged };
}

describe('listBarActions', () => {
  it.each([
    ['the pending coordinator', 'cora', ['return', 'approve']],
    ['the initiator', INITIATOR_ID, ['recall', 'nudge']],
    ['a signer whose turn has not come', 'sam', []],
    ['an observer', 'otto', []],
  ])('lists the buttons of %s during a review', (_, userId, expected) => {
    expect(listBarActions(createContext(createSentDocument().state, userId))).toEqual(expected);
  });

  it('asks for the file of a draft that has none', () => {
    expect(
      listBarActions(createContext({ ...new EngineDriver().state, file: null }, INITIATOR_ID)),
    ).toEqual(['addFile']);
  });

  it('offers only Restore on an archived document', () => {
    const driver = createSentDocument();
    driver.act('cora', 'return');
    driver.apply(INITIATOR_ID, (state, command) => setArchived(state, command, true));
    expect(listBarActions(createContext(driver.state, INITIATOR_ID))).toEqual(['restore']);
  });

  it('offers Complete on a signed document to its initiator alone', () => {
    const driver = createSentDocument();
    driver.act('cora', 'approve');
    driver.act('sam', 'sign');
    expect(listBarActions(createContext(driver.state, INITIATOR_ID))).toEqual([
      'export',
      'complete',
    ]);
    expect(listBarActions(createContext(driver.state, 'sam'))).toEqual(['verify', 'export']);
  });

  it('offers an open filing to a signer, but not to an observer', () => {
    const driver = createSentDocument();
    driver.act('cora', 'approve');
    driver.act('sam', 'sign');
    const state = { ...driver.state, filingStatus: 'awaiting' } as const;
    expect(listBarActions(createContext(state, 'sam'))).toContain('filing');
    expect(listBarActions(createContext(state, 'otto'))).not.toContain('filing');
  });
});

describe('listMenuActions', () => {
  it('gives an observer nothing that changes the document', () => {
    expect(listMenuActions(createContext(createSentDocument().state, 'otto'))).toEqual([
      'verify',
      'saveOriginal',
    ]);
  });

  it('offers Delete only before the first Send', () => {
    const driver = createSentDocument();
    driver.act('cora', 'return');
    expect(listMenuActions(createContext(new EngineDriver().state, INITIATOR_ID))).toContain(
      'delete',
    );
    expect(listMenuActions(createContext(driver.state, INITIATOR_ID))).not.toContain('delete');
  });
});

describe('the actions on a changed file', () => {
  const options = { isFileChanged: true };

  it.each([
    ['cora', 'return'],
    [INITIATOR_ID, 'recall'],
    ['otto', 'recheckFile'],
  ])('lead %s to %s', (userId, expected) => {
    const context = createContext(createSentDocument().state, userId, options);
    expect(listBarActions(context).at(-1)).toBe(expected);
  });

  it('keep the final Decline out of the bar, and in the menu', () => {
    const context = createContext(
      createSentDocument().act('cora', 'approve').state,
      'sam',
      options,
    );
    expect(listBarActions(context)).toEqual(['recheckFile', 'comment']);
    expect(listMenuActions(context)).toContain('decline');
  });

  it('do not include Complete', () => {
    const driver = createSentDocument();
    driver.act('cora', 'approve');
    const context = createContext(driver.act('sam', 'sign').state, INITIATOR_ID, options);
    expect(listBarActions(context)).not.toContain('complete');
  });
});
