import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A device without a vibration motor refuses, and nothing should follow from that.
const ignore = (): void => undefined;

export const haptics = {
  press: (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  error: (): void => void notificationAsync(NotificationFeedbackType.Error).catch(ignore),
};
