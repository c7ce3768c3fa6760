import * as Haptics from 'expo-haptics';

/** A phone with no motor, or with haptics turned off, simply stays still. */
function play(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const haptics = {
  tick: (): void => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: (): void => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: (): void => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
