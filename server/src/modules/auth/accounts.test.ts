import { authApi } from '@sonbit/contract/auth';
import { expect, it } from 'vitest';
import { createMember, createStaff } from '../../../test/accounts';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

it('applies concurrent notification changes without overwriting other categories', async () => {
  const member = await createMember(server, { mutedCategories: ['application', 'work'] });
  const changes = [{ learning: false }, { training: false }, { application: true }];

  await Promise.all(
    changes.map((notifications) => member.call(authApi.updateAccount, { body: { notifications } })),
  );

  expect((await member.call(authApi.getAccount)).mutedCategories).toEqual(['learning', 'training', 'work']);
});

it('tells the default language of an imported account from a chosen one', async () => {
  const staff = await createStaff(server, { locale: null });

  const updatedAccount = await staff.call(authApi.updateAccount, { body: { locale: 'ko' } });

  expect(staff.account).toMatchObject({ locale: 'ko', hasChosenLocale: false });
  expect(updatedAccount).toMatchObject({ locale: 'ko', hasChosenLocale: true });
});
