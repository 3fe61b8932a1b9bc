import { SAMPLE_PHONE } from '../support/Api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const LONG_NAME =
  'Wolfeschlegelsteinhausenbergerdorff Maximiliana Featherstone';

test('love and rec history', async ({ openDevice }) => {
  const device = await openDevice({ phone: SAMPLE_PHONE });
  const { page } = device;
  await device.navigate('LoveRecs');
  await expect(page.getByRole('radio', { name: /^Received/ })).toBeVisible();
  await captureScreen(page, 'love-recs/history');

  await page
    .getByRole('button', { name: /Recommended by .* shared/ })
    .first()
    .click();
  await expect(page.getByText(/can change the details/)).toBeVisible();
  await captureScreen(page, 'love-recs/received');
  await page.getByRole('button', { name: 'Close' }).click();

  await page
    .getByRole('button', { name: /Recommended to .* shared/ })
    .first()
    .click();
  await expect(page.getByRole('switch')).toBeChecked();
  await captureScreen(page, 'love-recs/shared');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('radio', { name: /^Other/ }).click();
  await page
    .getByRole('radio', { name: /^(Tried|Liked|New)$/ })
    .first()
    .click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureScreen(page, 'love-recs/no-results');
});

test('new love or rec', async ({ api, openDevice }) => {
  const member = await api.createMember();
  const device = await openDevice({ phone: member.phone });
  const { page } = device;
  await device.navigate('LoveRecs');
  await expect(page.getByText('“You’d love this”')).toBeVisible();
  await captureScreen(page, 'love-recs/empty');

  await page.getByRole('button', { name: 'Add love or rec' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter a title')).toBeVisible();
  await captureScreen(page, 'love-recs/invalid');
});

test('long love or rec', async ({ api, openDevice }) => {
  const member = await api.createMember();
  const sender = await api.createMember({ displayName: LONG_NAME });
  const { friendId } = await sender.linkWith(member);
  await sender.addLoveRec(friendId, {
    title:
      'The Hundred-Year-Old Man Who Climbed Out the Window and Disappeared',
    note: 'Read it on the train. '.repeat(90).trim(),
    sharedWithUserId: member.id,
  });
  const device = await openDevice({ phone: member.phone });
  const { page } = device;
  await device.navigate('LoveRecs');
  await page.getByRole('button', { name: /^The Hundred/ }).click();
  await expect(page.getByText(/^Shared by/)).toBeVisible();
  await captureScreen(page, 'love-recs/long-received');

  await sender.call('DELETE', `/friends/${friendId}/link`);
  await expect(page.getByText('No longer shared')).toBeVisible();
  await captureScreen(page, 'love-recs/long-unlinked');
});
