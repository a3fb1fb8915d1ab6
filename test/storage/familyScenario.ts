import { getExpectedAnswer } from '@/parentLock/lockPrompt';
import { SUBSCRIPTION_ID } from '@/types/purchases';
import { createAttemptResult, SAMPLE_UNIT, START_TIME } from '../progressFixtures';
import { cloneDevice } from './storedState';
import packFile from './v1/packFile.json';

const MONTH_ID = packFile.content.manifest.id;

/** Returns an online device with a copy of the argument's storage and paid receipts. */
export function createDevice({ entries = [], files = [], paidReceipts = [] } = {}) {
  const device = { ...cloneDevice({ entries, files }), paidReceipts: [...paidReceipts] };
  Object.assign(device.services, {
    billing: {
      async purchase(productId) {
        // A second payment has another token, so it changes the stored state.
        const token = `token-${device.paidReceipts.length}`;
        device.paidReceipts.push({ store: 'google', productId, token });
        return { status: 'ok', value: device.paidReceipts.at(-1) };
      },
      restore: async () => ({ status: 'ok', value: device.paidReceipts }),
    },
    purchaseVerifier: {
      verifyReceipt: async () => ({ status: 'active', expiresAt: START_TIME + 1 }),
    },
    packStore: { download: async () => packFile.content },
    clock: { getTime: () => START_TIME },
  });
  return device;
}

function recordAttempt({ progress }, overrides) {
  progress.getState().recordAttempt(createAttemptResult(overrides), SAMPLE_UNIT);
}

/** In order. A step resolves to `false` if the app reports its failure to the parent. */
export const SCENARIO_STEPS = Object.entries({
  completeFirstRun: ({ profiles }) => profiles.getState().updateProfile('child1', { name: 'Sari' }),
  completeActivity: (app) => recordAttempt(app),
  abandonActivity: (app) => recordAttempt(app, { completed: false }),
  failParentLock({ parentLock }) {
    const { prompt, submitAnswer } = parentLock.getState();
    submitAnswer(getExpectedAnswer(prompt) + 1);
  },
  addSecondChild: ({ profiles }) => profiles.getState().addProfile({ name: 'Budi' }),
  playAsSecondChild: (app) => recordAttempt(app, { wrong: 1 }),
  addThirdChild: ({ profiles }) => profiles.getState().addProfile({ name: 'Dewi' }),
  playAsThirdChild: (app) => recordAttempt(app, { wrong: 4 }),
  switchChild: ({ profiles }) => profiles.getState().activateProfile('child2'),
  resetProgress: ({ profiles }) => profiles.getState().resetProgress('child2'),
  playAfterReset: (app) => recordAttempt(app, { activityId: 'baca.sample.i' }),
  deleteChild: ({ profiles }) => profiles.getState().deleteProfile('child3'),
  async purchaseSubscription({ purchases }) {
    await purchases.getState().purchaseProduct(SUBSCRIPTION_ID);
    return purchases.getState().operation.outcome === 'active';
  },
  async downloadPack({ packs }) {
    await packs.getState().downloadPack(MONTH_ID);
    return !packs.getState().operations[MONTH_ID].failure;
  },
}).map(([name, run]) => ({ name, run }));
