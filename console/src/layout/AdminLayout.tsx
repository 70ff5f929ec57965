import { Center, Container, Loader } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, Outlet, ScrollRestoration, useLocation } from 'react-router';
import { useSession } from '../api/session';
import { QueryFallback } from '../components/QueryContent';
import classes from './AdminLayout.module.css';
import { ContractBanner } from './ContractBanner';
import { Sidebar } from './Sidebar';

/** The frame of every page that requires a signed-in admin. */
export function AdminLayout(): ReactElement {
  const { t } = useTranslation();
  const sessionQuery = useSession();
  const { pathname, search } = useLocation();
  const admin = sessionQuery.data;

  if (admin === undefined) {
    return (
      <Container component="main" size="xs" pt="20vh">
        {sessionQuery.error ? (
          <QueryFallback query={sessionQuery} />
        ) : (
          <Center pt="20vh">
            <Loader role="status" aria-label={t('common.loading')} />
          </Center>
        )}
      </Container>
    );
  }
  if (admin === null) {
    return (
      <Navigate
        to="/sign-in"
        state={{ returnPath: pathname + search }}
        replace
      />
    );
  }
  return (
    <div className={classes.layout}>
      <Sidebar admin={admin} />
      <main className={classes.main}>
        <ContractBanner />
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
