export const SAMPLE_PASSWORD = 'sample-password';

export const SAMPLE_LOGINS = {
  member: { authSubject: 'seoyeon@example.com', description: 'member with weeks of history' },
  newMember: { authSubject: 'jiwoo@example.com', description: 'new member, e-mail not verified' },
  staff: { authSubject: 'hanbit/n-017', description: 'staff with every feature' },
  rosteredStaff: { authSubject: 'hanbit/n-021', description: 'staff on a roster' },
  staffWithoutLeave: { authSubject: 'onyu/s-004', description: 'staff with leave turned off' },
  operator: { authSubject: 'hanbit/admin', description: 'operator of the clinic' },
};

export type SampleLogin = keyof typeof SAMPLE_LOGINS;
