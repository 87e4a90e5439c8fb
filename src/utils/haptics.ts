import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** The tick that confirms a Send or a signature. */
export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
