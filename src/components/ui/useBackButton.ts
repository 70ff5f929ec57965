import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's back button calls `onBack` and nothing else. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const handlePress = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (isEnabled) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        handlePress,
      );
      return () => subscription.remove();
    }
  }, [isEnabled]);
}
