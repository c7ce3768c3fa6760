/** The demo club's logins. The dev app's sign-in buttons read them too, so import nothing here. */
export const DEMO_PASSWORD = 'spotset-demo';

export interface DemoLogin {
  email: string;
  memberNo?: string;
  firstName: string;
  lastName: string;
}

export const demoLogins = {
  member: { email: 'maya@demo.example', memberNo: '1001', firstName: 'Maya', lastName: 'Laurent' },
  secondMember: {
    email: 'jonas@demo.example',
    memberNo: '1002',
    firstName: 'Jonas',
    lastName: 'Weber',
  },
  newMember: {
    email: 'nora@demo.example',
    memberNo: '1003',
    firstName: 'Nora',
    lastName: 'Haddad',
  },
  expiredMember: {
    email: 'eli@demo.example',
    memberNo: '1004',
    firstName: 'Eli',
    lastName: 'Navarro',
  },
  coach: { email: 'coach@demo.example', firstName: 'Camille', lastName: 'Roux' },
  admin: { email: 'admin@demo.example', firstName: 'Alex', lastName: 'Moreau' },
} satisfies Record<string, DemoLogin>;

export type DemoLoginName = keyof typeof demoLogins;
