import { careerApi } from '@sonbit/contract/career';
import { jobsApi } from '@sonbit/contract/jobs';
import { createMember } from '@sonbit/server/test/accounts';
import { runAdmin } from '@sonbit/server/test/admin';
import { buildJob, createApplicant, importJobs } from '@sonbit/server/test/career';
import { createPdf } from '@sonbit/server/test/files';
import { pickDate } from '../support/calendar';
import { expect, test } from '../support/fixtures';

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

test('the job list shows that an application was declined', async ({ app, server }) => {
  const jobIds = await importJobs(server, [buildJob('Nurse')]);
  const member = await createApplicant(server);
  const { id } = await member.call(jobsApi.createApplication, { body: { jobId: jobIds.Nurse } });
  await runAdmin(server, ['decide', 'application', id, 'declined']);
  await app.open('/jobs', member);
  await expect(app.getButton(/^Nurse.*Declined$/)).toBeVisible();
});

test.describe('on a device outside Korea', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a job says that its closing date is in KST', async ({ app, server }) => {
    const ids = await importJobs(server, [buildJob('Nurse')]);
    await app.open(`/jobs/${ids.Nurse}`, await createMember(server));
    await expect(app.getText(/\(KST\)/)).toBeVisible();
  });
});
