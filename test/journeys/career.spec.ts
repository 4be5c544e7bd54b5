import { careerApi } from '@sonbit/contract/career';
import { skillsApi, workHistoryApi } from '@sonbit/contract/career-entries';
import { jobsApi } from '@sonbit/contract/jobs';
import { createMember } from '@sonbit/server/test/accounts';
import { runAdmin } from '@sonbit/server/test/admin';
import { buildJob, createApplicant, importJobs, POSITION_FIELDS } from '@sonbit/server/test/career';
import { createPdf } from '@sonbit/server/test/files';
import { pickDate } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { dropNextResponse } from '../support/network';

test('a member goes from an empty profile to an application, a status alert and a withdrawal', async ({
  app,
  server,
}) => {
  await importJobs(server, [buildJob('Laser nurse'), buildJob('Ward nurse', { region: 'busan' })]);
  const member = await createMember(server);
  await app.open('/career', member);

  await test.step('edit the profile', async () => {
    await app.pressButton('Edit profile');
    await app.fillFields({ Name: 'Seoyeon Kim', Headline: 'Dermatology nurse' });
    await app.getByRole('radio', /^Visible to employers/).click();
    await app.pressButton('Save');
    await expect(app.getText('Dermatology nurse')).toBeVisible();
  });

  await test.step('add a position', async () => {
    await app.pressButton(/^Work history/);
    await app.pressButton('Add a position');
    await app.fillFields({ Employer: 'Hanbit Clinic', Role: 'Staff nurse' });
    await pickDate(app, 'Start date', '2027-01-04');
    await app.pressButton('Save');
    await expect(app.getButton(/^Staff nurse.*Jan 2027 – Present/)).toBeVisible();
    await app.pressButton('Back');
  });

  await test.step('add a skill', async () => {
    await app.pressButton(/^Skills/);
    await app.pressButton('Add a skill');
    await app.fillFields({ Skill: 'Wound dressing' });
    await app.pressButton('Save');
    await app.pressButton('Back');
    await expect(app.getText('1 skill')).toBeVisible();
  });

  await test.step('add a qualification with a proof', async () => {
    await app.pressButton(/^Qualifications/);
    await app.pressButton('Add a qualification');
    await app.pressButton('Choose a file');
    await app.pickFile('Choose from files', {
      name: 'licence.pdf',
      mimeType: 'application/pdf',
      buffer: await createPdf(),
    });
    await app.getButton('Remove file').waitFor();
    await app.fillFields({ Qualification: 'Nurse licence', 'Issued by': 'Health Ministry' });
    await pickDate(app, 'Issued on', '2027-01-05');
    await app.pressButton('Save');
    await app.pressButton('Back');
    await expect(app.getText('1 pending')).toBeVisible();
  });

  await test.step('save the résumé when Apply asks for it', async () => {
    await app.pressButton(/^Laser nurse/);
    await app.pressButton('Apply');
    await expect(app.getText('Save your résumé first')).toBeVisible();
    await app.pressButton('Edit résumé');
    await app.fillFields({ Summary: 'Calm with nervous patients', 'Minimum salary': '42,000,000' });
    await app.pressButton('Region: No preference');
    await app.getByRole('radio', 'Seoul').click();
    await app.pressButton('Save');
  });

  await test.step('check what is sent, and apply', async () => {
    await expect(app.getText(/^Maru Clinic receives the résumé below/)).toBeVisible();
    for (const text of [
      'Seoyeon Kim',
      'Staff nurse',
      'Wound dressing',
      'Nurse licence',
      '₩42,000,000 a year',
    ]) {
      await expect(app.getText(text)).toBeVisible();
    }
    await app.pressButton('Send application');
    await expect(app.getText('Submitted')).toBeVisible();
    await app.pressButton('Back');
    await expect(app.getButton('View my application')).toBeVisible();
    await app.pressButton('Back');
  });

  await test.step('open the status alert', async () => {
    const { items } = await member.call(jobsApi.listApplications);
    await runAdmin(server, ['decide', 'application', items[0].id, 'viewed']);
    await app.selectTab('Alerts');
    await app.pressButton(/Your application was viewed/);
    await expect(app.getText('Viewed')).toBeVisible();
  });

  await test.step('withdraw', async () => {
    await app.pressButton('Withdraw application');
    await expect(app.getText(/^This is final/)).toBeVisible();
    await app.pressButton('Withdraw');
    await expect(app.getText('Withdrawn')).toBeVisible();
    await expect(app.getButton('Withdraw application')).toBeHidden();
  });
});

test('the profile preview shows unsaved edits', async ({ app, server }) => {
  await app.open('/profile', await createMember(server));
  await app.fillFields({ Headline: 'Unsaved headline' });
  await app.getByRole('radio', /^Public/).click();
  await app.pressButton('Preview what others see');
  await expect(app.getByRole('dialog')).toContainText(
    /Anyone signed in to Sonbit sees this.*Unsaved headline/,
  );
});

test('a refetch updates only the fields that the member has not edited', async ({ app, server }) => {
  const member = await createMember(server);
  await app.open('/profile', member);
  await app.fillFields({ Headline: 'Local headline' });
  await member.call(careerApi.updateProfile, {
    body: { displayName: 'Remote Name', headline: 'Remote headline' },
  });
  await app.returnToForeground();
  await expect(app.getField('Name')).toHaveValue('Remote Name');
  await expect(app.getField('Headline')).toHaveValue('Local headline');
});

test('a current position can be given an end date', async ({ app, server }) => {
  const member = await createMember(server);
  await member.call(workHistoryApi.createEntry, { body: POSITION_FIELDS });
  await app.open('/work-history', member);
  await app.pressButton(/^Nurse/);
  await app.getByRole('switch', 'I work here now').click();
  await pickDate(app, 'End date', '2027-01-07');
  await app.pressButton('Save');
  await expect(app.getButton(/Mar 2021 – Jan 2027/)).toBeVisible();
});

test('a new entry keeps an edit made after a lost response', async ({ app, page, server }) => {
  await app.open('/skills/new', await createMember(server));
  await dropNextResponse(page, '/skills');
  await app.fillFields({ Skill: 'Wound dresing' });
  await app.pressButton('Save');
  await app.getButton('Retry').waitFor();
  await app.fillFields({ Skill: 'Wound dressing' });
  await app.pressButton('Retry');
  await expect(app.getButton(/^Wound/)).toHaveText(['Wound dressing']);
});

test('an entry is deleted after a confirmation', async ({ app, server }) => {
  const member = await createMember(server);
  await member.call(skillsApi.createEntry, { body: { name: 'Wound dressing' } });
  await app.open('/skills', member);
  await app.pressButton('Wound dressing');
  await app.pressButton('Delete');
  await app.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(app.getText('No skills yet')).toBeVisible();
});

test('a Korean search and a region filter narrow the job list', async ({ app, server }) => {
  await importJobs(server, [
    buildJob('외래 간호사'),
    buildJob('병동 간호사', { region: 'busan' }),
    buildJob('치과위생사', { region: 'busan' }),
  ]);
  await app.open('/jobs', await createMember(server));
  await app.getByRole('searchbox').fill('간호');
  await app.pressButton('Region');
  await app.getByRole('radio', 'Busan').click();
  await expect(app.getButton(/Maru Clinic/)).toHaveText([/병동 간호사/]);
});

test('See all opens the job list with the preferred conditions as filters', async ({ app, server }) => {
  await importJobs(server, [
    buildJob('Head nurse', { salaryKrw: 50_000_000 }),
    buildJob('Assistant', { salaryKrw: 30_000_000 }),
  ]);
  const member = await createMember(server);
  await member.call(careerApi.replaceResume, { body: { prefMinSalaryKrw: 42_000_000 } });
  await app.open('/career', member);
  await app.pressButton('See all');
  await expect(app.getButton(/₩42,000,000 or more/)).toBeInViewport({ ratio: 1 });
  await expect(app.getButton(/Maru Clinic/)).toHaveText([/Head nurse/]);
});

test('a double tap on Withdraw application does not confirm the withdrawal', async ({
  app,
  page,
  server,
}) => {
  const jobIds = await importJobs(server, [buildJob('Nurse')]);
  const member = await createApplicant(server);
  const { id } = await member.call(jobsApi.createApplication, { body: { jobId: jobIds.Nurse } });
  await page.clock.install();
  await app.open(`/applications/${id}`, member);
  await app.getButton('Withdraw application').waitFor();
  // Paused timers keep both taps within the double-tap interval on a slow run.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);

  await app.pressButton('Withdraw application');
  await app.getButton('Withdraw').click({ force: true });
  await page.clock.resume();

  await app.pressButton('Keep it');
  expect(await member.call(jobsApi.getApplication, { params: { id } })).toMatchObject({
    status: 'submitted',
  });
});

test('the job list shows that an application was declined', async ({ app, server }) => {
  const jobIds = await importJobs(server, [buildJob('Nurse')]);
  const member = await createApplicant(server);
  const { id } = await member.call(jobsApi.createApplication, { body: { jobId: jobIds.Nurse } });
  await runAdmin(server, ['decide', 'application', id, 'declined']);
  await app.open('/jobs', member);
  await expect(app.getButton(/^Nurse.*Declined$/)).toBeVisible();
});

test('a job past its closing date disables Apply', async ({ app, server }) => {
  const jobIds = await importJobs(server, [buildJob('Nurse', { closesOn: '2027-01-07' })]);
  await app.open(`/jobs/${jobIds.Nurse}`, await createApplicant(server));
  await expect(app.getButton('Apply')).toBeDisabled();
});

test.describe('on a device outside Korea', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a job says that its closing date is in KST', async ({ app, server }) => {
    const ids = await importJobs(server, [buildJob('Nurse')]);
    await app.open(`/jobs/${ids.Nurse}`, await createMember(server));
    await expect(app.getText(/\(KST\)/)).toBeVisible();
  });
});
