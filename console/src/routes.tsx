import { Navigate, type RouteObject } from 'react-router';
import { ListSkeleton } from './components/ListSkeleton';
import { AdminLayout } from './layout/AdminLayout';
import { PublicLayout } from './layout/PublicLayout';
import { AuditPage } from './pages/audit/AuditPage';
import { ForgotPasswordPage } from './pages/auth/ForgotPasswordPage';
import { SetPasswordPage } from './pages/auth/SetPasswordPage';
import { SignInPage } from './pages/auth/SignInPage';
import { BoardPage } from './pages/board/BoardPage';
import { CompanyPage } from './pages/company/CompanyPage';
import { CrashPage } from './pages/CrashPage';
import { DevicesPage } from './pages/devices/DevicesPage';
import { LinkCodesPage } from './pages/linkCodes/LinkCodesPage';
import { MembersPage } from './pages/members/MembersPage';
import { NotFoundPage } from './pages/NotFoundPage';

const publicRoutes: RouteObject[] = [
  { path: 'sign-in', element: <SignInPage /> },
  { path: 'forgot-password', element: <ForgotPasswordPage /> },
  { path: 'invitation', element: <SetPasswordPage purpose="invitation" /> },
  { path: 'reset-password', element: <SetPasswordPage purpose="reset" /> },
];

const adminRoutes: RouteObject[] = [
  { index: true, element: <Navigate to="/board" replace /> },
  { path: 'board', element: <BoardPage /> },
  // These two load the zip and spreadsheet libraries.
  {
    path: 'board/members/:memberId/jobs/:jobId',
    lazy: {
      Component: async () => (await import('./pages/job/JobPage')).JobPage,
    },
    hydrateFallbackElement: <ListSkeleton />,
  },
  {
    path: 'dispatch',
    lazy: {
      Component: async () =>
        (await import('./pages/dispatch/DispatchPage')).DispatchPage,
    },
    hydrateFallbackElement: <ListSkeleton />,
  },
  { path: 'members', element: <MembersPage /> },
  { path: 'link-codes', element: <LinkCodesPage /> },
  { path: 'devices', element: <DevicesPage /> },
  { path: 'company', element: <CompanyPage /> },
  { path: 'audit-log', element: <AuditPage /> },
  { path: '*', element: <NotFoundPage /> },
];

export const routes: RouteObject[] = [
  {
    errorElement: <CrashPage />,
    children: [
      { element: <PublicLayout />, children: publicRoutes },
      { element: <AdminLayout />, children: adminRoutes },
    ],
  },
];
