// Who may call a route. For staff, a string names the organization flag that must be on.
export const PUBLIC = { isPublic: true, member: true, staff: true, operator: true };
export const ANY_ACCOUNT = { member: true, staff: true, operator: true };
export const MEMBERS = { member: true };
export const MEMBERS_AND_STAFF = { member: true, staff: true };
export const LEARNERS = { member: true, staff: 'learning' };
export const UPLOADERS = { member: true, staff: 'documents' };
export const ADMINISTRATORS = { administrator: true };
