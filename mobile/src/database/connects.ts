import { getSearchTerms } from '../domain/search';
import { foldText } from '../domain/text';
import type { SqliteConnection, SqlValue } from '../platform/sqlite';
import type { Connect } from '../types/api';
import type { LatestContact } from '../types/records';
import { executeForItems, selectJsonItems } from './database';

const LATEST_FIRST = 'ORDER BY local_date DESC, at DESC';
// SQLite binds at most 32,766 parameters to one statement.
const ROWS_PER_INSERT = 1_000;
const MAX_SEARCH_TERM_COUNT = 20;
const FRIEND_IDS = "SELECT id FROM records WHERE entity = 'friend'";

export interface ContactLogPage {
  connects: Connect[];
  totalCount: number;
}

export interface NoteMatch {
  friendId: string;
  note: string;
}

function toRowValues(connect: Connect): SqlValue[] {
  const { id, friendId, localDate, at, type, mood, note } = connect;
  // A fixed key order makes equal contacts equal as text.
  const data = JSON.stringify({
    id,
    updatedAt: connect.updatedAt,
    deletedAt: null,
    friendId,
    localDate,
    at,
    type,
    mood,
    note,
  } satisfies Required<Connect>);
  return [id, friendId, localDate, at, type, foldText(note), data];
}

/** Binds values instead of JSON, which is a third faster for the one table that can be large. */
export async function upsertConnects(
  connection: SqliteConnection,
  connects: readonly Connect[],
): Promise<void> {
  for (let start = 0; start < connects.length; start += ROWS_PER_INSERT) {
    const rows = connects.slice(start, start + ROWS_PER_INSERT);
    // Every pushed contact is pulled back unchanged; the WHERE clause skips that write.
    await connection.execute(
      `INSERT INTO connects (id, friend_id, local_date, at, type, folded_note, data)
        VALUES ${rows.map(() => '(?, ?, ?, ?, ?, ?, ?)').join()}
        ON CONFLICT (id) DO UPDATE SET
          (friend_id, local_date, at, type, folded_note, data) = (excluded.friend_id,
            excluded.local_date, excluded.at, excluded.type, excluded.folded_note, excluded.data)
        WHERE data <> excluded.data`,
      rows.flatMap(toRowValues),
    );
  }
}

export function deleteConnects(
  connection: SqliteConnection,
  ids: readonly string[],
): Promise<void> {
  return executeForItems(
    connection,
    'DELETE FROM connects WHERE id IN (SELECT value FROM json_each(?))',
    ids,
  );
}

export function readFriendIdsOfConnects(
  connection: SqliteConnection,
  ids: readonly string[],
): Promise<string[]> {
  return selectJsonItems(
    connection,
    `SELECT DISTINCT json_quote(friend_id) AS item FROM connects
      WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}

/** Friends without a contact have no element in the result. */
export function readLatestContacts(
  connection: SqliteConnection,
  friendIds: readonly string[],
): Promise<LatestContact[]> {
  return selectJsonItems(
    connection,
    `SELECT (
      SELECT json_object('friendId', friend_id, 'localDate', local_date, 'at', at, 'type', type)
      FROM connects WHERE friend_id = friend_ids.value ${LATEST_FIRST} LIMIT 1
    ) AS item FROM json_each(?) AS friend_ids`,
    [JSON.stringify(friendIds)],
  );
}

export async function readContactLog(
  connection: SqliteConnection,
  friendId: string,
  limit: number,
): Promise<ContactLogPage> {
  const rows = await connection.execute(
    `SELECT data FROM connects WHERE friend_id = ? ${LATEST_FIRST} LIMIT ?`,
    [friendId, limit],
  );
  const [countRow] = await connection.execute(
    'SELECT count(*) AS total_count FROM connects WHERE friend_id = ?',
    [friendId],
  );
  return {
    connects: rows.map(row => JSON.parse(String(row.data))),
    totalCount: Number(countRow?.total_count),
  };
}

export function readConnectsOfFriend(
  connection: SqliteConnection,
  friendId: string,
): Promise<Connect[]> {
  return selectJsonItems(
    connection,
    'SELECT data AS item FROM connects WHERE friend_id = ?',
    [friendId],
  );
}

export function readAllConnects(
  connection: SqliteConnection,
): Promise<Connect[]> {
  return selectJsonItems(connection, 'SELECT data AS item FROM connects');
}

/** Returns each friend's latest note that contains every word of `query`, ignoring case and accents. */
export async function searchNotes(
  connection: SqliteConnection,
  query: string,
): Promise<NoteMatch[]> {
  const terms = getSearchTerms(query).slice(0, MAX_SEARCH_TERM_COUNT);
  if (terms.length === 0) {
    return [];
  }
  // instr, unlike LIKE, gives no character of the query a special meaning.
  const hasEveryTerm = terms.map(() => 'instr(folded_note, ?)').join(' AND ');
  return selectJsonItems(
    connection,
    `SELECT json_object('friendId', friend_id, 'note', data ->> 'note') AS item
      FROM connects WHERE rowid IN (
        SELECT (
          SELECT rowid FROM connects
          WHERE friend_id = friends.id AND ${hasEveryTerm} ${LATEST_FIRST} LIMIT 1
        ) FROM (${FRIEND_IDS}) AS friends
      )`,
    terms,
  );
}
