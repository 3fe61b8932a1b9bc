import { createPhone } from './support/Api';
import { expect, test } from './support/fixtures';
import { signInThroughScreens } from './support/signIn';

test('acceptance check 1: a new account goes through Profile setup to an empty Home', async ({
  api,
  openDevice,
}) => {
  const { page } = await openDevice();

  await signInThroughScreens(page, api, createPhone());
  await page.getByLabel('Your name').fill('Alex Rivera');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(
    page.getByRole('button', { name: 'Add your first friend' }),
  ).toBeVisible();
});

test('a later sign-in leads straight to Home', async ({ api, openDevice }) => {
  const member = await api.createMember();
  const { page } = await openDevice();

  await signInThroughScreens(page, api, member.phone);

  await expect(
    page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();
});

test('a member who left during Profile setup returns to it', async ({
  openDevice,
}) => {
  const device = await openDevice({ phone: createPhone() });

  await device.launch();

  await expect(device.page.getByLabel('Your name')).toBeVisible();
});

test('the session survives a restart without a connection', async ({
  api,
  openDevice,
}) => {
  const device = await openDevice({ phone: (await api.createMember()).phone });

  await device.setOnline(false);
  await device.launch();

  await expect(
    device.page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();
});
