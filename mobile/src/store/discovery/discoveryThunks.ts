import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { getErrorCode } from '../../api/ApiError';
import type { Api } from '../../api/endpoints';
import { MS_PER_DAY } from '../../domain/calendarDate';
import { selectFriends } from '../records/recordSelectors';
import { selectUser } from '../session/sessionSelectors';
import type { AppThunk } from '../store';
import { discoveryCompleted, type DiscoveryState } from './discoverySlice';

async function fetchMembership(
  api: Api,
  phones: readonly string[],
): Promise<Record<string, boolean>> {
  const { salt } = await api.getDiscoverySalt();
  const hashedPhones = phones.map(phone => ({
    phone,
    hash: bytesToHex(sha256(utf8ToBytes(salt + phone))),
  }));
  try {
    const { matchedPhoneHashes } = await api.matchPhoneHashes({
      phoneHashes: hashedPhones.map(({ hash }) => hash),
    });
    const matchedHashes = new Set(matchedPhoneHashes);
    return Object.fromEntries(
      hashedPhones.map(({ phone, hash }) => [phone, matchedHashes.has(hash)]),
    );
  } catch (error) {
    // Past the limit, the cached results stay until the next daily refresh.
    if (getErrorCode(error) === 'discovery_limit_reached') {
      return {};
    }
    throw error;
  }
}

function saveDiscovery(discovery: DiscoveryState): AppThunk {
  return (dispatch, _getState, { discoveryStorage }) => {
    dispatch(discoveryCompleted(discovery));
    return discoveryStorage.save(discovery);
  };
}

export function cacheNonMember(phone: string): AppThunk {
  return (dispatch, getState) => {
    const cache = getState().discovery;
    const isMemberByPhone = { ...cache.isMemberByPhone, [phone]: false };
    return dispatch(saveDiscovery({ ...cache, isMemberByPhone }));
  };
}

/** Checks the numbers that are new, and every number once a day. */
export function runDiscovery(): AppThunk {
  return async (dispatch, getState, { api, platform }) => {
    const ownPhone = selectUser(getState())?.phone;
    const phones = [
      ...new Set(selectFriends(getState()).flatMap(({ phone }) => phone ?? [])),
    ].filter(phone => phone !== ownPhone);
    const cache = getState().discovery;
    const nowMs = platform.clock.getNow().getTime();
    // The absolute value covers a clock that was set back.
    const isStale = Math.abs(nowMs - cache.refreshedAtMs) >= MS_PER_DAY;
    const uncheckedPhones = isStale
      ? phones
      : phones.filter(phone => !(phone in cache.isMemberByPhone));
    if (uncheckedPhones.length === 0) {
      return;
    }

    const results = await fetchMembership(api, uncheckedPhones);
    const discovery = {
      isMemberByPhone: Object.fromEntries(
        phones.map(phone => [
          phone,
          results[phone] ?? cache.isMemberByPhone[phone] ?? false,
        ]),
      ),
      refreshedAtMs: isStale ? nowMs : cache.refreshedAtMs,
    };
    await dispatch(saveDiscovery(discovery));
  };
}
