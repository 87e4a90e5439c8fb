import type { DevProfile } from '../server/createDevFunctions';

/** The fictional colleagues of the demo workspace, and a supplier who is its guest. */
export const DEMO_USERS = {
  accountant: {
    email: 'maya@harbourline.test',
    fullName: 'Maya Lindqvist',
    position: 'Accountant',
  },
  lawyer: { email: 'omar@harbourline.test', fullName: 'Omar Haddad', position: 'Legal counsel' },
  financeDirector: {
    email: 'irina@harbourline.test',
    fullName: 'Irina Volkova',
    position: 'Finance director',
  },
  managingDirector: {
    email: 'daniel@harbourline.test',
    fullName: 'Daniel Moreau',
    position: 'Managing director',
  },
  guest: {
    email: 'tessa@kestrel.test',
    fullName: 'Tessa Okafor',
    position: 'Director, Kestrel Packaging',
  },
} satisfies Record<string, DevProfile>;
