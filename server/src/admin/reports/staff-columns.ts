import { accounts, organizations } from '../../modules/auth/tables';

/** The first columns of every report about staff. */
export const STAFF_COLUMNS = {
  organization: organizations.code,
  staffId: accounts.staffId,
  displayName: accounts.displayName,
  group: accounts.groupName,
  disabled: accounts.disabled,
};
