import { SAMPLE_PHONE } from '../support/Api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  chooseFile,
  createEntries,
  exportFile,
  VERSION_1_TEXT,
} from '../support/transfer';

const UNUSUAL_ENTRIES = [
  [
    'Maximiliana Wolfeschlegelsteinhausenbergerdorff von Hohenzol',
    '+49 1512 3456789',
  ],
  ['ليلى حداد', '+961 71 123 456'],
  ['🌻🌻', '(503) 555-0168'],
  ['Grandpa Joe', '555-01'],
  ['', '(415) 555-0199'],
].map(([name = '', number = ''], index) => ({
  id: `unusual-${index}`,
  name,
  phoneNumbers: [{ label: 'mobile', number }],
  birthday: index === 3 ? { month: 9, day: 30, year: 1941 } : null,
}));

test('choose from contacts', async ({ api, openDevice }) => {
  const member = await api.createMember();
  await member.addFriend({ name: 'Ben Carter', phone: '+14155550162' });
  const device = await openDevice({
    phone: member.phone,
    settings: { addressBookPermission: 'undetermined' },
  });
  const { page } = device;
  await device.navigate('ContactImport');
  await expect(page.getByText('Skip the typing')).toBeVisible();
  await captureScreen(page, 'contact-import/not-asked');

  await page.getByRole('button', { name: 'Show my contacts' }).click();
  for (const name of ['Aaliyah', 'Bríd', 'Chloé', 'Daniel']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'contact-import/list');

  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'contact-import/no-results');

  await page.getByRole('button', { name: 'Show all contacts' }).click();
  await page.getByRole('button', { name: /^Continue with/ }).click();
  await expect(page.getByText('How often?')).toBeVisible();
  await captureScreen(page, 'contact-import/interval');
});

const IMPORT_STATES = [
  ['denied', 'denied', [], 'Contacts are off'],
  ['empty', 'granted', [], 'No contacts here'],
  ['limited', 'limited', UNUSUAL_ENTRIES, 'Missing someone?'],
] as const;

for (const [
  name,
  addressBookPermission,
  entries,
  expectedText,
] of IMPORT_STATES) {
  test(`address book ${name}`, async ({ openDevice }) => {
    const device = await openDevice({
      phone: SAMPLE_PHONE,
      settings: { addressBookPermission, addressBookEntries: [...entries] },
    });
    await device.navigate('ContactImport');
    await expect(device.page.getByText(expectedText)).toBeVisible();
    await captureScreen(device.page, `contact-import/${name}`);
  });
}

test('friend limit', async ({ openDevice }) => {
  const device = await openDevice({
    phone: SAMPLE_PHONE,
    settings: {
      addressBookPermission: 'granted',
      addressBookEntries: createEntries(5_000),
    },
  });
  await device.navigate('ContactImport');
  await device.page.getByRole('button', { name: 'Select all' }).click();
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device.page, 'contact-import/limit');
});

test('export and restore', async ({ api, openDevice }) => {
  const source = await openDevice({ phone: SAMPLE_PHONE });
  await source.navigate('Backup');
  await captureScreen(source.page, 'backup/start');
  const text = await exportFile(source.page);
  await chooseFile(source.page, text);
  await expect(source.page.getByText('Nothing is missing')).toBeVisible();
  await captureScreen(source.page, 'backup/nothing-missing');

  const target = await openDevice({ phone: (await api.createMember()).phone });
  const { page } = target;
  await target.navigate('Backup');
  await chooseFile(page, VERSION_1_TEXT.replace('2027-01-31', '31/01/2027'));
  await expect(page.getByText('That backup is damaged')).toBeVisible();
  await captureScreen(page, 'backup/damaged');

  await chooseFile(page, text);
  await expect(page.getByText('Ready to restore')).toBeVisible();
  await captureScreen(page, 'backup/review');

  await page.getByRole('button', { name: /^Restore \d+ items/ }).click();
  await expect(page.getByText('It’s all back')).toBeVisible();
  await captureScreen(page, 'backup/restored');
});
