import { date, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn } from '../../database/columns';
import { createAccountIdColumn } from '../auth/tables';
import { files } from '../files/tables';

export const staffCards = pgTable('staff_cards', {
  id: createIdColumn(),
  accountId: createAccountIdColumn().unique('staff_cards_account_id_unique'),
  staffNumber: text(),
  role: text(),
  photoFileId: uuid().references(() => files.id),
  validUntil: date(),
});
