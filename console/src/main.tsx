import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import 'pretendard/dist/web/variable/pretendardvariable-dynamic-subset.css';
import './theme/global.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { createAdminClient } from './api/client';
import { createQueryClient } from './api/queryClient';
import { createI18n } from './i18n/createI18n';
import { Providers } from './Providers';
import { routes } from './routes';

const i18n = createI18n();
const queryClient = createQueryClient();
const client = createAdminClient(queryClient, i18n);
const router = createBrowserRouter(routes, { basename: '/console' });

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <Providers i18n={i18n} queryClient={queryClient} client={client}>
      <RouterProvider router={router} />
    </Providers>
  </StrictMode>,
);
