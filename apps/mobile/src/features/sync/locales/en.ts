export const en = {
  pending: 'Pending',
  refused: 'Not accepted',
  refusedTitle: 'Only on this device for now',
  keptHere: 'Saved on this device. It will sync when you are back online.',
  retry: 'Send again',
  discard: 'Discard change',
  discardTitle: 'Discard what was not accepted?',
  discardMessage: 'Its last synced version comes back. If it was never synced, it is deleted.',
};
