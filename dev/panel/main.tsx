import '@mantine/core/styles.css';
import 'pretendard/dist/web/variable/pretendardvariable.css';
import './panel.css';
import { colorsTuple, createTheme, MantineProvider } from '@mantine/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { lightColors } from '../../src/theme/tokens';
import { Panel } from './Panel';

const theme = createTheme({
  fontFamily: 'Pretendard Variable',
  colors: { brand: colorsTuple(lightColors.primary) },
  primaryColor: 'brand',
  defaultRadius: 'md',
});

const queryClient = new QueryClient({
  defaultOptions: {
    // The panel API is on loopback, so it works without the internet.
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <MantineProvider theme={theme} defaultColorScheme="auto">
    <QueryClientProvider client={queryClient}>
      <div className="preview-layout">
        {window.location.pathname !== '/panel' && (
          <iframe
            className="phone-frame"
            name="phone"
            title="Phone"
            src={`/index.html${window.location.search}`}
          />
        )}
        <Panel />
      </div>
    </QueryClientProvider>
  </MantineProvider>,
);
