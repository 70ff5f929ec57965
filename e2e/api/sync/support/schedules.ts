import fc from 'fast-check';
import { STOP_STATUSES } from '../../../../src/domain/job/types';

type ValueOf<Type> = Type extends fc.Arbitrary<infer Value> ? Value : never;

function chooseByWeight<Value extends string>(weights: Record<Value, number>) {
  return fc.oneof(
    ...Object.entries<number>(weights).map(([value, weight]) => ({
      arbitrary: fc.constant(value as Value),
      weight,
    })),
  );
}

const editArbitrary = fc.record({
  kind: chooseByWeight({
    setStatus: 6,
    addEntry: 3,
    fillEntries: 1,
    rewriteEntry: 3,
    removeEntry: 1,
    addPhoto: 1,
    addStop: 1,
    moveStop: 1,
    removeStop: 1,
  }),
  stopIndex: fc.nat(3),
  status: fc.constantFrom(...STOP_STATUSES),
});

/** What happens to one request. The last three happen before its response. */
const faultArbitrary = chooseByWeight({
  none: 6,
  dropRequest: 2,
  dropResponse: 3,
  duplicateRequest: 1,
  edit: 2,
  restart: 1,
  syncOtherPhone: 1,
});

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: chooseByWeight({ edit: 9, sync: 6, resolve: 3, restart: 1 }),
  edit: editArbitrary,
  faults: fc.array(faultArbitrary, { maxLength: 3 }),
  choice: fc.constantFrom('phone', 'company'),
});

export const scheduleArbitrary = fc.array(stepArbitrary, {
  minLength: 1,
  maxLength: 30,
  size: 'max',
});

export type Edit = ValueOf<typeof editArbitrary>;
export type Step = ValueOf<typeof stepArbitrary>;
