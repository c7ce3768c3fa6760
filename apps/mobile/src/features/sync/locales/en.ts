export const en = {
  pending: 'Pending',
  refused: 'Not accepted',
  refusedTitle: 'Only on this device for now',
  keptHere: 'Saved on this device. It will sync when you are back online.',
  retry: 'Send again',
  discard: 'Discard change',
  discardTitle: 'Discard what was not accepted?',
  discardMessage: 'Its last synced version comes back. If it was never synced, it is deleted.',
  unsent_one:
    '{{count}} change has not been sent yet. It stays on this device and is sent when you sign in here again.',
  unsent_other:
    '{{count}} changes have not been sent yet. They stay on this device and are sent when you sign in here again.',
};
