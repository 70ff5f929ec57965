import '@mantine/core/styles.layer.css';
import 'pretendard/dist/web/variable/pretendardvariable.css';
import '../../console/src/theme/global.css';
import './panel.css';
import { MantineProvider } from '@mantine/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { resolveCssVariables } from '../../console/src/theme/cssVariables';
import { theme } from '../../console/src/theme/theme';
import { Panel } from './Panel';

const queryClient = new QueryClient({
  defaultOptions: {
    // The panel API is on loopback, so it works without the internet.
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <MantineProvider
    theme={theme}
    cssVariablesResolver={resolveCssVariables}
    defaultColorScheme="auto"
  >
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
