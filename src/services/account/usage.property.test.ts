import * as fc from 'fast-check';

import { createTestItem } from '@test/createTestItem';
import { createTestServices } from '@test/createTestServices';

const DAY_MS = 24 * 3_600_000;
const CHARGES = [5, 12, 20, 31, 45].map((minutes, index) => ({ itemId: `item-${index}`, attempt: 1, minutes }));

const chargeArbitrary = fc.constantFrom(...CHARGES);
const stepsArbitrary = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: fc.record({ kind: fc.constant('charge'), charge: chargeArbitrary }) },
    { weight: 2, arbitrary: fc.record({ kind: fc.constant('refund'), charge: chargeArbitrary }) },
    {
      weight: 4,
      arbitrary: fc.record({ kind: fc.constantFrom('toggleNetwork', 'refresh', 'relaunch', 'midnight', 'signIn') }),
    },
  ),
  { maxLength: 30, size: 'max' },
);

/** Runs the steps against a backend that counts each charge for the day on which it arrived. */
async function runSteps(steps, checkState = () => undefined) {
  let device = await createTestServices();
  const { backend, adapters } = device;
  const { usage: serverUsage, charges: serverCharges } = backend.state;
  const acceptedCharges = new Set();
  const refundedCharges = new Set();
  let firstChargeIndexOfDay = 0;

  const refundMinutes = backend.routes['POST /usage/refund'];
  backend.routes['POST /usage/refund'] = (body) => {
    if (!serverCharges.some(({ itemId }) => itemId === body.itemId)) {
      serverCharges.push({ ...body, minutes: 0, state: 'refunded' });
    }
    refundMinutes(body);
    serverUsage.minutesUsed = sumMinutes(serverCharges.slice(firstChargeIndexOfDay).filter(isOpen));
    return serverUsage;
  };
  for (const { itemId } of CHARGES) await device.services.items.insert(createTestItem({ id: itemId }));
  await device.services.usage.refresh();

  const actions = {
    charge: (charge) => device.services.usage.charge(charge).then(() => acceptedCharges.add(charge)),
    refund: (charge) => device.services.usage.refund(charge).then(() => refundedCharges.add(charge)),
    refresh: () => device.services.usage.refresh(),
    signIn: () => device.services.auth.signInWithLink('token'),
    toggleNetwork: async () => adapters.network.setState(({ isOnline }) => ({ isOnline: !isOnline })),
    relaunch: async () => (device = await createTestServices(device)),
    async midnight() {
      const now = Date.parse(serverUsage.resetsAt);
      jest.spyOn(Date, 'now').mockReturnValue(now);
      Object.assign(serverUsage, { minutesUsed: 0, resetsAt: new Date(now + DAY_MS).toISOString() });
      firstChargeIndexOfDay = serverCharges.length;
      device.services.usage.recompute();
    },
  };
  for (const { kind, charge } of steps) {
    await actions[kind](charge).catch((error) =>
      expect(['offline', 'minutes_exhausted', 'charge_refunded']).toContain(error.code),
    );
    checkState(device.services.usage.store.getState());
  }

  adapters.network.setState({ isOnline: true });
  await device.services.usage.refresh();
  jest.restoreAllMocks();
  return { ...device, acceptedCharges, refundedCharges };
}

function isOpen(charge) {
  return charge.state === 'open';
}

function sumMinutes(charges) {
  return charges.reduce((sum, { minutes }) => sum + minutes, 0);
}

test("a free user's meter stays between 0 and the limit after every step", () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      await runSteps(steps, ({ minutesUsed }) => {
        expect(minutesUsed).toBeGreaterThanOrEqual(0);
        expect(minutesUsed).toBeLessThanOrEqual(60);
      });
    }),
    { numRuns: 60 },
  ));

test("after a reconnect the meter equals the server's count", () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { services, backend } = await runSteps(steps);

      expect(services.usage.store.getState().minutesUsed).toBe(backend.state.usage.minutesUsed);
    }),
    { numRuns: 60 },
  ));

test('after a reconnect the server has exactly the accepted charges that were not refunded', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { backend, acceptedCharges, refundedCharges } = await runSteps(steps);

      const expectedCharges = [...acceptedCharges].filter((charge) => !refundedCharges.has(charge));
      const listItemIds = (charges) => charges.map(({ itemId }) => itemId).sort();
      expect(listItemIds(backend.state.charges.filter(isOpen))).toEqual(listItemIds(expectedCharges));
    }),
    { numRuns: 60 },
  ));
