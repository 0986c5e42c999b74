import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export interface HapticsService {
  playTap: () => void;
}

export const deviceHaptics: HapticsService = {
  playTap: () => void impactAsync(ImpactFeedbackStyle.Light),
};
