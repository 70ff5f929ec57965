import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { AppProviders } from '../../src/components/common/AppProviders';
import type { Services } from '../../src/services/createServices';
import { useColors } from '../../src/theme/ThemeContext';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function Background({ children }: { children: ReactNode }): ReactElement {
  const backgroundColor = useColors().background;
  return <View style={{ flex: 1, backgroundColor }}>{children}</View>;
}

interface StoryFrameProps {
  services: Services;
  children: ReactNode;
}

export function StoryFrame({
  services,
  children,
}: StoryFrameProps): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <div className="phone-screen">
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
        <SafeAreaInsetsContext value={PHONE_INSETS}>
          <AppProviders services={services}>
            <Background>{children}</Background>
          </AppProviders>
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </div>
  );
}
