import { describe, expect, it } from 'vitest';

import { createPerson, EngineDriver, INITIATOR_ID } from './engineDriver';
import { appendChangeRequest } from '../../../core/engine/changeRequests';
import { completeByInitiator, recallRound } from '../../../core/engine/closing';
import { appendComment } from '../../../core/engine/commenting';
import type { Commit } from '../../../core/engine/commit';
import { editDetails } from '../../../core/engine/drafting';
import { expandGuestView, toGuestView } from '../../../core/engine/guestView';
import { transferOwnership } from '../../../core/engine/ownership';
import { isAllowed } from '../../../core/engine/permissions';
import { toDocumentRow } from '../../../core/engine/projections';
import { createSequentialStep } from '../../support/routes';

const [colleague, guest] = ['colleague', 'guest'].map(createPerson);
const GUEST_FIRST = [createSequentialStep(['signer', guest], ['coordinator', colleague])];
const GUEST_LAST = [createSequentialStep(['coordinator', colleague], ['signer', guest])];

function createSentDocument(steps = GUEST_FIRST) {
  const driver = new EngineDriver();
  driver.send(steps);
  return driver;
}

function recallDocument(driver: EngineDriver, userId = INITIATOR_ID) {
  return driver.apply(userId, (state, command) => recallRound(state, command, 'Too dear'));
}

function requestChanges(driver: EngineDriver, userId = guest.userId) {
  return driver.apply(userId, (state, command) => appendChangeRequest(state, command, 'Clause 4'));
}

function listGuestNotices(commits: Commit[]) {
  return commits.flatMap(({ notices }) => notices).filter(({ userId }) => userId === guest.userId);
}

const canGuestOpen = (driver: EngineDriver) => isAllowed(driver.state, guest.userId, 'open');

describe("a guest's access", () => {
  it('begins with their turn', () => {
    const driver = createSentDocument(GUEST_LAST);
    expect(canGuestOpen(driver)).toBe(false);

    driver.act(colleague.userId, 'approve');

    expect(canGuestOpen(driver)).toBe(true);
  });

  it('stays after their turn', () => {
    const driver = createSentDocument();
    driver.act(guest.userId, 'sign');
    expect(canGuestOpen(driver)).toBe(true);
  });

  it.each([
    ['its file is replaced', (driver) => driver.replaceFile(INITIATOR_ID)],
    [
      'its title is edited',
      (driver) =>
        driver.apply(INITIATOR_ID, (state, command) =>
          editDetails(state, command, { title: 'New' }),
        ),
    ],
    ['it is sent again', (driver) => driver.send(GUEST_LAST)],
  ])('to a recalled document ends when %s', (_, changeDocument) => {
    const driver = createSentDocument();
    recallDocument(driver);
    expect(canGuestOpen(driver)).toBe(true);

    changeDocument(driver);

    expect(canGuestOpen(driver)).toBe(false);
  });

  it('is the same by the guest view as by the whole state', () => {
    const { state } = createSentDocument();
    const operations = ['open', 'sign', 'decline', 'requestChanges', 'comment', 'share', 'export'];
    const listAllowed = (source) =>
      operations.filter((name) => isAllowed(source, guest.userId, name));

    expect(listAllowed(state)).toEqual(['open', 'sign', 'decline', 'requestChanges']);
    expect(listAllowed(expandGuestView(toGuestView(state)))).toEqual(listAllowed(state));
  });
});

it('a guest cannot be an observer', () => {
  const steps = [createSequentialStep(['signer', colleague], ['observer', guest])];
  expect(() => createSentDocument(steps)).toThrow(
    expect.objectContaining({ code: 'route_guest_observer' }),
  );
});

it.each([
  ['guest view', toGuestView],
  ['row', toDocumentRow],
])('the %s does not name a successor who has recalled the document', (_, project) => {
  const driver = createSentDocument();
  const successor = createPerson('successor');
  driver.apply('admin', (state) => transferOwnership(state, successor));

  recallDocument(driver, successor.userId);

  expect(JSON.stringify(project(driver.state))).not.toContain(successor.fullName);
});

describe("a guest's notices", () => {
  it('do not begin before their turn', () => {
    const driver = createSentDocument(GUEST_LAST);
    recallDocument(driver);
    expect(listGuestNotices(driver.commits)).toEqual([]);
  });

  it('leave out comments', () => {
    const commit = createSentDocument().apply(colleague.userId, (state, command) =>
      appendComment(state, command, { text: 'Too dear', page: null }),
    );
    expect(listGuestNotices([commit])).toEqual([]);
  });

  it("report a return as the sender's recall, with no reason", () => {
    const driver = createSentDocument();
    driver.act(guest.userId, 'sign');

    const commit = driver.act(colleague.userId, 'return');

    expect(listGuestNotices([commit])).toMatchObject([
      { type: 'recalled', actorName: 'Name of initiator', detail: null },
    ]);
  });

  it.each([
    ['the last approval', (driver) => driver.act(colleague.userId, 'approve')],
    ['an early completion', (driver) => driver.apply(INITIATOR_ID, completeByInitiator)],
  ])('announce the copy at %s, when it can be exported', (_, finishRoute) => {
    const driver = createSentDocument();
    expect(listGuestNotices([driver.act(guest.userId, 'sign')])).toEqual([]);

    expect(listGuestNotices([finishRoute(driver)])).toMatchObject([{ type: 'copy_ready' }]);
  });

  it('are one request and one copy for a whole route', () => {
    const driver = createSentDocument(GUEST_LAST);
    driver.act(colleague.userId, 'approve');
    driver.act(guest.userId, 'sign');
    driver.apply(INITIATOR_ID, completeByInitiator);

    expect(listGuestNotices(driver.commits).map(({ type }) => type)).toEqual([
      'signature_required',
      'copy_ready',
    ]);
  });
});

describe('a request for changes', () => {
  it("becomes a comment under the guest's marked name", () => {
    expect(requestChanges(createSentDocument()).records).toMatchObject([
      { collection: 'comments', record: { text: 'Clause 4', isGuest: true } },
    ]);
  });

  it('leaves the turn with the guest', () => {
    const driver = createSentDocument();
    requestChanges(driver);
    expect(isAllowed(driver.state, guest.userId, 'sign')).toBe(true);
  });
});
