/** The test logins that the dev server creates. */
export const DEMO_PASSWORD = 'outdo-demo';

export const DEMO_ACCOUNTS = [
  { label: 'Maya', email: 'maya@outdo.test' },
  { label: 'Rui', email: 'rui@outdo.test' },
  { label: 'Sara', email: 'sara@outdo.test' },
  { label: 'Venue manager', email: 'manager@outdo.test' },
];
