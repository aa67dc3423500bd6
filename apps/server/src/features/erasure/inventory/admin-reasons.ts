import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { auditLog } from '../../audit/tables';
import type { FreeText, Holding } from './classify';
import { concerning } from './links';

/**
 * For a reason that an admin gave when acting on the thing in `target`, of which only the audit log
 * says who wrote it and when. It goes with its writer, and is searched for mentions.
 */
export function adminReason<Name extends string>(
  name: Name,
  column: PgColumn,
  target: PgColumn,
  thing: 'order' | 'review',
): { holding: Holding<Name>; freeText: FreeText<Name> } {
  const entries = (which: SQL): SQL =>
    sql`from ${auditLog} where ${which} and ${auditLog.note} is not null`;
  const ofThisRow = sql`${auditLog.target} = ${target}::text`;
  return {
    holding: {
      kind: 'notes',
      whose: ({ id }) => {
        const theirs = sql`${auditLog.adminId} = ${id}`;
        return sql`${target} = any(array(select ${auditLog.target}::uuid ${entries(theirs)}
            and ${auditLog.target} ~ '^[0-9a-f-]{36}$'))
          and ${column} in (select ${auditLog.note} ${entries(sql`${theirs} and ${ofThisRow}`)})`;
      },
      erase: [name],
      leavesMark: name,
    },
    freeText: {
      column: name,
      writtenAt: sql`(select max(${auditLog.at}) ${entries(ofThisRow)})`,
      about: concerning(target, thing),
    },
  };
}
