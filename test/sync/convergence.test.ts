import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { createMember } from '../../server/test/accounts';
import { setUpTestServer } from '../../server/test/set-up-test-server';
import { dropResponse, getServerTexts, TestDevice } from './test-device';

const RUN_OPTIONS = { seed: 20_270_108, numRuns: 12 };
const HOUR_MS = 3_600_000;

const server = setUpTestServer();

beforeAll(async () => {
  await server.app.listen({ host: '127.0.0.1', port: 0 });
});

/** `expectedTexts` is the model: each note's latest edit in real time. A deleted note has no entry. */
const ACTIONS = {
  async editNote(device, { noteId, text }, expectedTexts) {
    await device.editNote(noteId, { text });
    expectedTexts[noteId] = text;
  },
  async deleteNote(device, { noteId }, expectedTexts) {
    if (!(noteId in device.getVisibleTexts())) return;
    await device.editNote(noteId, { deleted: true });
    delete expectedTexts[noteId];
  },
  syncNotes: (device) => device.syncNotes(),
  async syncWithLostResponses(device) {
    device.onResponse = dropResponse;
    await device.syncNotes();
    device.onResponse = undefined;
  },
  async restartApp(device) {
    const textsBeforeRestart = device.getVisibleTexts();
    await device.restartApp();
    expect(device.getVisibleTexts()).toEqual(textsBeforeRestart);
  },
  skewClock(device, { clockErrorMs }) {
    device.clockErrorMs = clockErrorMs;
  },
};

function generateSteps(actionNames) {
  const step = fc.record({
    // Listed twice, so that edits are the most frequent action.
    action: fc.constantFrom('editNote', ...actionNames),
    deviceIndex: fc.constantFrom(0, 1),
    noteIndex: fc.constantFrom(0, 1),
    clockErrorMs: fc.constantFrom(-HOUR_MS, -2000, 1000, 2000, HOUR_MS),
  });
  return fc.array(step, { maxLength: 40, size: 'max' });
}

function buildNoteId(sequenceNumber) {
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

/**
 * Runs `steps` one second apart on two devices that share one note, then syncs both.
 * With `takesTurns`, a device edits only after it has pulled the other one's edits.
 */
async function runSteps(steps, { takesTurns = false } = {}) {
  const member = await createMember(server);
  const devices = [new TestDevice(server, member), new TestDevice(server, member)];
  const expectedTexts = {};
  await ACTIONS.editNote(devices[0], { noteId: buildNoteId(0), text: 'Shared' }, expectedTexts);
  for (const device of devices) await device.syncNotes();
  let previousDevice = devices[0];

  for (const [index, step] of steps.entries()) {
    const device = devices[step.deviceIndex];
    if (takesTurns && device !== previousDevice) {
      await previousDevice.syncNotes();
      await device.syncNotes();
      ACTIONS.skewClock(device, step);
    }
    previousDevice = device;
    server.clock.advanceTime({ seconds: 1 });
    // As in the app, a note that the device does not show is a new note with a new id.
    const noteId = Object.keys(device.getVisibleTexts()).sort()[step.noteIndex] ?? buildNoteId(index + 1);
    await ACTIONS[step.action](device, { ...step, noteId, text: `Edit ${index}` }, expectedTexts);
  }

  for (const device of [...devices, devices[0]]) await device.noteStore.sync();
  return { devices, expectedTexts, serverTexts: await getServerTexts(member) };
}

function expectConvergence({ devices, serverTexts }) {
  for (const device of devices) {
    expect(device.getQueuedEdits()).toEqual({});
    expect(device.getVisibleTexts()).toEqual(serverTexts);
  }
}

// Timestamps cannot order two concurrent edits when a clock has changed since its last correction.
// The latest edit is therefore asserted without one of those two conditions, and convergence with both.
describe('two devices with random edits, deletions, lost responses and restarts', () => {
  const allActions = Object.keys(ACTIONS);

  it('keep the latest of concurrent edits when their clocks are corrected', async () => {
    const actionNames = allActions.filter((name) => name !== 'skewClock');
    const property = fc.asyncProperty(generateSteps(actionNames), async (steps) => {
      const result = await runSteps(steps);
      expectConvergence(result);
      expect(result.serverTexts).toEqual(result.expectedTexts);
    });
    await fc.assert(property, RUN_OPTIONS);
  });

  it('keep the latest of successive edits when their clocks are skewed', async () => {
    const property = fc.asyncProperty(generateSteps(allActions), async (steps) => {
      const result = await runSteps(steps, { takesTurns: true });
      expectConvergence(result);
      expect(result.serverTexts).toEqual(result.expectedTexts);
    });
    await fc.assert(property, RUN_OPTIONS);
  });

  it('converge after concurrent edits with skewed clocks', async () => {
    const property = fc.asyncProperty(generateSteps(allActions), async (steps) => {
      expectConvergence(await runSteps(steps));
    });
    await fc.assert(property, RUN_OPTIONS);
  });
});
