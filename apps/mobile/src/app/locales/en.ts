export const en = {
  tabs: {
    Home: 'Home',
    Classes: 'Classes',
    Train: 'Train',
    Progress: 'Progress',
    Club: 'Club',
    Today: 'Today',
    MyMembers: 'Members',
    Timetable: 'Timetable',
    Members: 'Members',
    Messages: 'Messages',
    Manage: 'Manage',
  },
  groups: {
    manageClasses: 'Classes',
    managePeople: 'People',
    manageTraining: 'Training',
    manageClub: 'Club',
  },
  elsewhere: {
    title: 'Already open in another tab',
    message: 'Spotset works in one tab at a time. Your data comes with you.',
    useHere: 'Use here',
  },
  failure: {
    title: 'Something went wrong',
    screen: 'This screen could not be shown. What you saved is safe.',
    storage:
      'Spotset could not open its storage on this device. Free some space, or leave private browsing, and try again.',
    retry: 'Try again',
    back: 'Go back',
  },
};
