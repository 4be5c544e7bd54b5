import { alertsApi } from '@sonbit/contract/alerts';
import { filesApi, getFilePath } from '@sonbit/contract/files';
import { type Booking, type Program, type ProgramNotice, trainingApi } from '@sonbit/contract/training';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, createStaff, type TestUser } from '../../../test/accounts';
import { createPdf } from '../../../test/files';
import { countQueries } from '../../../test/query-count';
import { setUpTestServer } from '../../../test/set-up-test-server';
import {
  bookSession,
  buildSession,
  decideBooking,
  importWorkshop,
  updateWorkshop,
} from '../../../test/training';

const server = setUpTestServer();
const handbook = await createPdf();
const revisedHandbook = await createPdf(2);
const readingNotice = {
  key: 'reading',
  title: 'What to read',
  body: 'See the handbook.',
  attachments: ['handbook.pdf'],
};
const roomNotice = { key: 'room', title: 'New room', body: 'Room 402' };
let member: TestUser;
let program: Program;
let booking: Booking;
let notice: ProgramNotice;

beforeEach(async () => {
  const sessions = [buildSession('2027-02-01'), buildSession('2027-02-02')];
  program = await importWorkshop(
    server,
    { sessions, notices: [readingNotice] },
    { 'handbook.pdf': handbook },
  );
  member = await createMember(server);
  booking = await bookSession(member, program);
  [notice] = booking.notices;
});

function reloadBooking() {
  return member.call(trainingApi.getBooking, { params: booking });
}

async function listNoticeTitles() {
  return (await reloadBooking()).notices.map(({ title }) => title);
}

async function listNoticeAlerts(user: TestUser) {
  return (await user.call(alertsApi.listAlerts)).items.filter(({ kind }) => kind === 'notice_published');
}

/** Returns the status code of each route that leads to the handbook. */
async function getFileStatusCodes(user: TestUser) {
  const params = notice.attachments[0];
  const responses = await Promise.all([
    server.app.inject({ url: getFilePath(params.id), headers: user.headers }),
    user.send(filesApi.getFileDetails, { params }),
    user.send(filesApi.createSignedUrl, { params }),
  ]);
  return responses.map(({ statusCode }) => statusCode);
}

it('names, types and sizes each attachment', () => {
  expect(notice.attachments).toMatchObject([
    {
      name: 'handbook.pdf',
      mime: 'application/pdf',
      sizeBytes: handbook.length,
      url: notice.attachmentUrls[0],
    },
  ]);
});

it('lists the newest notice first, also within one import', async () => {
  server.clock.advanceTime({ hours: 1 });
  await updateWorkshop(server, { notices: [roomNotice, { key: 'parking', title: 'Parking' }] });
  expect(await listNoticeTitles()).toEqual(['Parking', 'New room', 'What to read']);
});

it('sends as many queries for many notices as for one', async () => {
  const expectedCount = await countQueries(reloadBooking);
  await updateWorkshop(server, { notices: ['a', 'b', 'c'].map((key) => ({ ...readingNotice, key })) });
  expect(await countQueries(reloadBooking)).toBe(expectedCount);
});

describe('read state', () => {
  it('is unread until the notice is marked read', async () => {
    expect(booking).toMatchObject({ unreadNoticeCount: 1, notices: [{ read: false }] });
    await member.call(trainingApi.markNoticeRead, { params: notice });
    expect(await reloadBooking()).toMatchObject({ unreadNoticeCount: 0, notices: [{ read: true }] });
  });

  it('is kept per account', async () => {
    const otherMember = await createMember(server);
    await bookSession(otherMember, program);
    await otherMember.call(trainingApi.markNoticeRead, { params: notice });
    expect((await reloadBooking()).unreadNoticeCount).toBe(1);
  });

  it('counts a notice once across two bookings', async () => {
    await bookSession(member, program, 1);
    expect((await member.call(trainingApi.getOverview)).unreadNoticeCount).toBe(1);
  });
});

describe('a correction', () => {
  const correctBody = () => updateWorkshop(server, { notices: [{ key: 'reading', body: 'Read page 2.' }] });

  it.each([
    ['title', { title: 'Reading list' }, {}],
    ['body', { body: 'Read page 2.' }, {}],
    ['handout', readingNotice, { 'handbook.pdf': revisedHandbook }],
  ])('of the %s makes the notice updated and unread, with an alert', async (_field, values, files) => {
    await member.call(trainingApi.markNoticeRead, { params: notice });
    server.clock.advanceTime({ hours: 1 });
    await updateWorkshop(server, { notices: [{ key: 'reading', ...values }] }, files);
    expect((await reloadBooking()).notices).toMatchObject([
      { read: false, publishedAt: notice.publishedAt, updatedAt: server.clock.now().toISOString() },
    ]);
    expect((await member.call(alertsApi.listAlerts)).items).toMatchObject([{ title: 'Notice updated' }]);
  });

  it('does not include a change of audience', async () => {
    await updateWorkshop(server, { notices: [{ key: 'reading', session: '2027-02-01' }] });
    expect((await reloadBooking()).notices).toMatchObject([{ updatedAt: null }]);
  });

  it('can be read in its turn', async () => {
    await member.call(trainingApi.markNoticeRead, { params: notice });
    await correctBody();
    await member.call(trainingApi.markNoticeRead, { params: notice, query: { revision: 2 } });
    expect((await reloadBooking()).unreadNoticeCount).toBe(0);
  });

  it('stays unread when a read of the earlier revision arrives late', async () => {
    await correctBody();
    await member.call(trainingApi.markNoticeRead, { params: notice, query: { revision: notice.revision } });
    expect((await reloadBooking()).unreadNoticeCount).toBe(1);
  });

  it('moves the notice to the top', async () => {
    await updateWorkshop(server, { notices: [roomNotice] });
    server.clock.advanceTime({ hours: 1 });
    await correctBody();
    expect(await listNoticeTitles()).toEqual(['What to read', 'New room']);
  });
});

describe('access', () => {
  it.each([[[]], [['confirmed']], [['confirmed', 'attended']]])(
    'is granted after the decisions %j',
    async (statuses) => {
      server.clock.setTime(booking.session.start);
      for (const status of statuses) await decideBooking(server, booking.id, status);
      expect(await listNoticeTitles()).toEqual(['What to read']);
      expect(await getFileStatusCodes(member)).toEqual([200, 200, 200]);
    },
  );

  it.each([
    ['a cancellation', () => member.call(trainingApi.cancelBooking, { params: booking })],
    ['a rejection', () => decideBooking(server, booking.id, 'rejected')],
    ['archiving the notice', () => updateWorkshop(server, { notices: [{ key: 'reading', archived: true }] })],
    [
      'moving the notice to another session',
      () => updateWorkshop(server, { notices: [{ key: 'reading', session: '2027-02-02' }] }),
    ],
  ])('ends on every route with %s', async (_description, revokeAccess) => {
    const signedUrl = await member.call(filesApi.createSignedUrl, { params: notice.attachments[0] });
    await revokeAccess();
    expect(await reloadBooking()).toMatchObject({ notices: [], unreadNoticeCount: 0 });
    expect(await getFileStatusCodes(member)).toEqual([404, 404, 404]);
    expect((await server.app.inject(signedUrl.url)).statusCode).toBe(404);
  });

  it.each([
    ['a member without a booking', createMember],
    ['staff', createStaff],
  ])('to the file is refused for %s', async (_description, createUser) => {
    expect(await getFileStatusCodes(await createUser(server))).toEqual([404, 404, 404]);
  });

  it('to the notice is refused for a member without a booking', async () => {
    const otherMember = await createMember(server);
    const responses = await Promise.all([
      otherMember.send(trainingApi.listPrograms),
      otherMember.send(trainingApi.getProgram, { params: program }),
      otherMember.send(trainingApi.getBooking, { params: booking }),
      otherMember.send(trainingApi.markNoticeRead, { params: notice }),
    ]);
    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 404, 404]);
    expect(responses.map(({ body }) => body).join()).not.toMatch(/What to read|handbook/);
  });

  it('to a confirmedOnly notice is locked while the booking is applied', async () => {
    await updateWorkshop(server, { notices: [{ key: 'reading', confirmedOnly: true }] });
    expect(await reloadBooking()).toMatchObject({
      unreadNoticeCount: 0,
      notices: [{ title: 'What to read', locked: true, body: '', attachments: [], attachmentUrls: [] }],
    });
    expect(await getFileStatusCodes(member)).toEqual([404, 404, 404]);
  });

  it('to a confirmedOnly notice opens with the confirmation', async () => {
    await updateWorkshop(server, { notices: [{ key: 'reading', confirmedOnly: true }] });
    await decideBooking(server, booking.id, 'confirmed');
    expect((await reloadBooking()).notices).toMatchObject([{ locked: false, body: 'See the handbook.' }]);
    expect(await getFileStatusCodes(member)).toEqual([200, 200, 200]);
  });
});

describe('alerts', () => {
  it('link to the notice in the soonest of a member’s bookings', async () => {
    await bookSession(member, program, 1);
    await updateWorkshop(server, { notices: [roomNotice] });
    const [{ id }] = (await reloadBooking()).notices;
    expect(await listNoticeAlerts(member)).toMatchObject([
      { body: 'New room · Workshop', targetRoute: `/bookings/${booking.id}?notice=${id}` },
    ]);
  });

  it('are not repeated by importing the same notice', async () => {
    await updateWorkshop(server, { notices: [roomNotice] });
    await updateWorkshop(server, { notices: [roomNotice] });
    expect((await member.call(alertsApi.listAlerts)).items).toHaveLength(1);
  });

  it('are one for all notices of an import', async () => {
    await updateWorkshop(server, { notices: [roomNotice, { key: 'parking', title: 'Parking' }] });
    expect(await listNoticeAlerts(member)).toMatchObject([{ body: 'Parking (+1) · Workshop' }]);
  });

  it.each([{ session: '2027-02-02' }, { confirmedOnly: true }, { archived: true }])(
    'skip a member who cannot read a notice with %j',
    async (restriction) => {
      await updateWorkshop(server, { notices: [{ ...roomNotice, ...restriction }] });
      expect(await listNoticeAlerts(member)).toEqual([]);
    },
  );

  it('skip a cancelled booking', async () => {
    await member.call(trainingApi.cancelBooking, { params: booking });
    await updateWorkshop(server, { notices: [roomNotice] });
    expect(await listNoticeAlerts(member)).toEqual([]);
  });

  it('reach a member when a notice is extended to every session', async () => {
    await updateWorkshop(server, { notices: [{ ...roomNotice, session: '2027-02-02' }] });
    await updateWorkshop(server, { notices: [{ key: 'room', session: null }] });
    expect(await listNoticeAlerts(member)).toHaveLength(1);
  });
});
