import { setTimeout } from 'node:timers/promises';
import type { HttpBindings } from '@hono/node-server';
import type { ErrorHandler, MiddlewareHandler } from 'hono';
import { ApiError, type Schemas } from '../../src/api/client';
import { computePermissions } from '../../src/domain/company/permissions';
import {
  type DeviceRecord,
  findDevice,
  type MemberRecord,
  type ServerState,
} from './state';

const SLOW_DELAY_MS = 3000;

export interface DeviceEnv {
  Bindings: HttpBindings;
  Variables: { device: DeviceRecord };
}

export function injectFaults(state: ServerState): MiddlewareHandler<DeviceEnv> {
  return async (context, next) => {
    if (state.faults.isSlow) {
      await setTimeout(SLOW_DELAY_MS);
    }
    if (state.faults.isUnreachable) {
      context.env.incoming.socket.destroy();
      return context.body(null);
    }
    if (state.faults.isRefusing) {
      throw new ApiError('request_refused', 'isRefusing is on', 403);
    }
    return next();
  };
}

export function requireDevice(
  state: ServerState,
): MiddlewareHandler<DeviceEnv> {
  return (context, next) => {
    const authorization = context.req.header('Authorization');
    const device = findDevice(state, authorization?.replace('Bearer ', ''));
    if (!device) {
      throw new ApiError('unauthorized', 'The access token is unknown', 401);
    }
    context.set('device', device);
    return next();
  };
}

export function assertContractActive(member: MemberRecord): void {
  const { readOnlyReason } = computePermissions(member, member.company);
  if (readOnlyReason) {
    const message = `The contract is ${readOnlyReason}`;
    throw new ApiError('contract_inactive', message, 403);
  }
}

export const requireContract: MiddlewareHandler<DeviceEnv> = (
  context,
  next,
) => {
  assertContractActive(context.var.device.member);
  return next();
};

export const renderError: ErrorHandler = error => {
  const { code, message, status } =
    error instanceof ApiError
      ? error
      : new ApiError('internal_error', error.message);
  const body: Schemas['ErrorBody'] = { code, message };
  return Response.json(body, { status: status ?? 500 });
};
