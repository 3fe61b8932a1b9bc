import { SAMPLE_PHONE } from '../support/Api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const LONG_NAME =
  'Wolfeschlegelsteinhausenbergerdorff Maximiliana Featherstone';

test('date lists', async ({ openDevice }) => {
  const { page } = await openDevice({ phone: SAMPLE_PHONE });
  await page.getByRole('button', { name: 'All dates' }).click();
  await expect(page.getByRole('heading', { name: 'All dates' })).toBeVisible();
  await captureScreen(page, 'dates/all');

  await page.getByRole('button', { name: /^Jun turns/ }).click();
  await expect(
    page.getByRole('heading', { name: 'Special dates' }),
  ).toBeVisible();
  await page.getByRole('button', { name: /Shared by Jun/ }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await captureScreen(page, 'dates/shared-birthday');
});

test('date form', async ({ api, openDevice }) => {
  const member = await api.createMember();
  const friendId = await member.addFriend({
    name: 'Maya Okafor',
    showZodiac: true,
  });
  const device = await openDevice({ phone: member.phone });
  const { page } = device;
  await device.navigate('Dates');
  await expect(page.getByText('Days worth remembering')).toBeVisible();
  await captureScreen(page, 'dates/empty');

  await device.navigate('Friend', { friendId });
  await expect(page.getByText('Zodiac sign')).toBeVisible();
  await captureScreen(page, 'dates/no-birthday');

  await page.getByRole('button', { name: 'Add birthday' }).click();
  await expect(page.getByText(/^Next reminder/)).toBeVisible();
  await captureScreen(page, 'dates/new');

  await page.getByRole('combobox', { name: 'Month' }).selectOption('February');
  await page.getByRole('combobox', { name: 'Day' }).selectOption('29');
  await page.getByRole('textbox', { name: 'Year' }).fill('2001');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('2001 has no 29 February')).toBeVisible();
  await captureScreen(page, 'dates/invalid');
});

test('dates with unusual names', async ({ api, openDevice }) => {
  const member = await api.createMember();
  for (const name of [LONG_NAME, 'ليلى حداد', '🦊🌈']) {
    const friendId = await member.addFriend({ name });
    await member.addSpecialDate(friendId, { month: 3, day: 14, year: 1990 });
    await member.addSpecialDate(friendId, {
      kind: 'other',
      label: 'The day we finally finished renovating the kitchen',
      month: 5,
      day: 2,
    });
  }
  const device = await openDevice({ phone: member.phone });
  await device.navigate('Dates');
  await expect(
    device.page.getByRole('heading', { name: /^March/ }),
  ).toBeVisible();
  await captureScreen(device.page, 'dates/unusual-names');
});
