// What deciding and undoing share. Holding the reported person's row orders all of it.
import { sql } from 'kysely';
import { holdAnswering } from '../../model/accounts/successors';
import { holdCaller } from '../../model/activities/activityAccess';
import type { Context } from '../../model/context';
import type { Tx } from '../../platform/db/database';
import { notFound } from '../../platform/http/errors';

export interface Case {
  context: Context;
  tx: Tx;
  moderatorId: string;
  /** The account that answers for it now: a number may have come back since the report. */
  subject: NonNullable<Awaited<ReturnType<typeof holdAnswering>>>;
  now: Date;
}

/** Reads a report or an action again once the moderator and the person whom it is about are held. */
export async function holdCase<Row extends { subjectId: string }>(
  { context, tx, moderatorId }: Omit<Case, 'subject' | 'now'>,
  stored: { executeTakeFirst(): Promise<Row | undefined> },
): Promise<[Case, Row]> {
  const found = await stored.executeTakeFirst();
  const subject = found && (await holdAnswering(tx.db, moderatorId, found.subjectId));
  const row = await stored.executeTakeFirst();
  if (!row || !subject || subject.id === moderatorId) throw notFound();
  await holdCaller(context, tx, moderatorId, 'sole');
  return [{ context, tx, moderatorId, subject, now: context.clock.now() }, row];
}

/** For `reports`: one report, and what its reporter has added to it. */
export const withAdditions = (id: string) => sql<boolean>`(id = ${id} or adds_to = ${id})`;
