import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { Hono } from 'hono';
import { ApiError, type Schemas } from '../../src/api/client';
import { CLOSE_CODES, closeSockets } from './events';
import { assertContractActive, type DeviceEnv } from './middleware';
import type {
  CompanyRecord,
  DeviceRecord,
  MemberRecord,
  ServerState,
} from './state';

const TOKEN_LIFETIME_DAYS = 30;

function getSeatHolders(company: CompanyRecord): Set<MemberRecord> {
  return new Set(company.devices.map(device => device.member));
}

function buildProfile(member: MemberRecord): Schemas['CompanyProfile'] {
  const { members, devices, ...company } = member.company;
  return {
    ...company,
    seatsUsed: getSeatHolders(member.company).size,
    memberName: member.name,
    role: member.role,
  };
}

function buildToken({ accessToken }: DeviceRecord): Schemas['AccessToken'] {
  const expiresAt = addDays(new Date(), TOKEN_LIFETIME_DAYS).toISOString();
  return { accessToken, expiresAt };
}

function listColleagues(member: MemberRecord): Schemas['Colleague'][] {
  return member.company.members
    .filter(colleague => colleague !== member)
    .map(({ id, name, role }) => ({ id, name, role }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

function getCodeHolder(state: ServerState, code: string): MemberRecord {
  const normalizedCode = code.replace(/[\s-]/g, '').toUpperCase();
  const member = [...state.companiesById.values()]
    .flatMap(company => company.members)
    .find(({ linkCode }) => linkCode?.code === normalizedCode);
  if (!member) {
    throw new ApiError('invalid_code', 'The link code is unknown', 400);
  }
  if (member.linkCode?.isExpired) {
    throw new ApiError('expired_code', 'The link code has expired', 400);
  }
  return member;
}

function addDevice(
  member: MemberRecord,
  name: string,
  idempotencyKey: string,
): DeviceRecord {
  const { company } = member;
  assertContractActive(member);
  if (getSeatHolders(company).add(member).size > company.seatsAllowed) {
    const message = `All ${company.seatsAllowed} seats are in use`;
    throw new ApiError('seat_limit', message, 403);
  }
  const device: DeviceRecord = {
    accessToken: randomUUID(),
    name,
    member,
    idempotencyKey,
    installationIdsBySocket: new Map(),
  };
  company.devices.push(device);
  return device;
}

export function linkDevice(
  state: ServerState,
  { code, deviceName }: Schemas['LinkRequest'],
  idempotencyKey: string = randomUUID(),
): Schemas['LinkResponse'] {
  const member = getCodeHolder(state, code);
  const existingDevice = member.company.devices.find(
    device =>
      device.member === member && device.idempotencyKey === idempotencyKey,
  );
  return {
    ...buildToken(
      existingDevice ?? addDevice(member, deviceName, idempotencyKey),
    ),
    memberId: member.id,
    role: member.role,
    company: buildProfile(member),
  };
}

function revokeDevice(device: DeviceRecord): void {
  const { company } = device.member;
  company.devices = company.devices.filter(other => other !== device);
  closeSockets([device], CLOSE_CODES.unauthorized);
}

export const accountRoutes = new Hono<DeviceEnv>()
  .get('/company', context =>
    context.json(buildProfile(context.var.device.member)),
  )
  .get('/members', context =>
    context.json(listColleagues(context.var.device.member)),
  )
  .post('/session/refresh', context =>
    context.json(buildToken(context.var.device)),
  )
  .delete('/session', context => {
    revokeDevice(context.var.device);
    return context.body(null, 204);
  });
