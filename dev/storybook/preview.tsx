import type { Preview } from '@storybook/react-native-web-vite';
import { createTestServices } from '../../testing/createTestServices';
import { emulateBackButton } from '../browser/backButton';
import { loadFonts } from '../browser/loadFonts';
import { emulateTextScale } from '../browser/textScale';
import { createStoryPlatform } from './createStoryPlatform';
import { StoryFrame } from './StoryFrame';

emulateBackButton();
const setTextScale = emulateTextScale();

function createViewport(width: number, height: number): object {
  return {
    name: `${width} × ${height}`,
    styles: { width: `${width}px`, height: `${height}px` },
  };
}

export default {
  globalTypes: {
    theme: { toolbar: { title: 'Theme', items: ['light', 'dark'] } },
    language: { toolbar: { title: 'Language', items: ['en', 'ko'] } },
    textScale: {
      toolbar: { title: 'Text size', items: ['1', '1.5', '2'] },
    },
  },
  initialGlobals: {
    theme: 'light',
    language: 'en',
    textScale: '1',
    viewport: { value: 'medium' },
  },
  parameters: {
    layout: 'fullscreen',
    viewport: {
      options: {
        small: createViewport(320, 640),
        medium: createViewport(390, 844),
        large: createViewport(430, 932),
      },
    },
  },
  loaders: async ({ globals, parameters }) => {
    const [platform] = await Promise.all([createStoryPlatform(), loadFonts()]);
    const services = await createTestServices(platform, parameters.services);
    services.settings.setState({
      theme: globals.theme,
      language: globals.language,
    });
    setTextScale(Number(globals.textScale));
    return { services };
  },
  decorators: (Story, { id, globals, loaded }) => (
    <StoryFrame key={`${id} ${globals.textScale}`} services={loaded.services}>
      <Story />
    </StoryFrame>
  ),
} satisfies Preview;
