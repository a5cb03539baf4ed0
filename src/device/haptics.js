import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

// Many tablets have no vibration motor, so a failure is ignored.
const playFeedback = (type) => notificationAsync(type).catch(() => {});

export const haptics = {
  notifySuccess: () => playFeedback(NotificationFeedbackType.Success),
  notifyWarning: () => playFeedback(NotificationFeedbackType.Warning),
};
