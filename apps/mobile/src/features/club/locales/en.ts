export const en = {
  title: 'Club information',
  entry: 'Hours and address',
  state: {
    openAlways: 'Open 24 hours',
    openUntil: 'Open until {{time}}',
    openUntilDay: 'Open until {{day}} {{time}}',
    opensToday: 'Opens today {{time}}',
    opensWeekday: 'Opens {{day}} {{time}}',
    opensDate: 'Opens {{day}}, {{time}}',
    closedFor: 'Closed today: {{reason}}',
  },
  hours: {
    title: 'Opening hours',
    closed: 'Closed',
    allDay: '24 hours',
    today: 'Today',
  },
  closures: 'Coming closures',
  reach: 'Find us',
  write: 'Write to the club',
  fields: {
    name: 'Club name',
    address: 'Address',
    phone: 'Phone',
    email: 'E-mail',
    website: 'Website',
  },
  copied: 'Copied to the clipboard',
  noApp: 'No app on this device can open that.',
  empty: {
    title: 'Nothing here yet',
    message: 'The club has not added its hours and address yet. Ask at the desk.',
  },
  setup: {
    name: {
      why: 'Your club has no name yet for its cards and mails.',
      action: 'Name the club',
    },
    hours: {
      why: 'Members cannot see yet when you are open.',
      action: 'Set the hours',
    },
  },
  edit: {
    nameHint: 'Shown on the member card, at sign-in and in mails.',
    missing: 'Not set up yet',
    hoursHint:
      'A closing time before the opening time falls on the next day. 00:00 to 00:00 is the whole day.',
    opens: '{{day}}, period {{number}}: opens',
    closes: '{{day}}, period {{number}}: closes',
    removePeriod: 'Remove the last',
    nextDay: 'Closes on {{day}}.',
    addPeriod: 'Add hours',
    copy: 'Same as {{day}}',
  },
  fieldErrors: {
    invalid_phone: 'Enter a phone number, without letters.',
    hours_overlap: 'These hours begin before the previous ones end.',
    closure_ends_before_start: 'The last day cannot be before the first.',
    closure_too_long: 'A closure can last {{max}} days at most.',
  },
};
