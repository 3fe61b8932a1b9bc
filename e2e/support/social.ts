import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { GestureKind, LinkRequest } from '../../mobile/src/types/api';
import type { Member } from './Member';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Screens below the top of the stack, and other tabs, stay in the DOM. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Returns the id of the sender's new friend record of `recipient`. */
export async function requestLink(
  sender: Member,
  recipient: Member,
  name = 'Alex Rivera',
): Promise<string> {
  const friendId = await sender.addFriend({ name, phone: recipient.phone });
  await sender.call<LinkRequest>('POST', '/links', { friendId });
  return friendId;
}

export async function sendGesture(
  sender: Member,
  friendId: string,
  kind: GestureKind,
): Promise<void> {
  await sender.call('POST', '/gestures', { id: randomUUID(), friendId, kind });
}
