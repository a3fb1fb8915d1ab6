// The app's dev entry bundles this module, so it imports no Node API or package.
import firebaseConfig from '../../firebase.dev.json';

export const EMULATOR_PROJECT_ID = 'demo-kunang';

const { host: loopbackHost, port } = firebaseConfig.emulators.functions;

/** Responds with 200 once the emulator has loaded the dev entry. */
export const HEALTH_CHECK_URL = `http://${loopbackHost}:${port}/${EMULATOR_PROJECT_ID}/us-central1/checkHealth`;

export function getVerifyPurchaseUrl(hostname = loopbackHost): string {
  return `http://${hostname}:${port}/${EMULATOR_PROJECT_ID}/asia-southeast2/verifyPurchase`;
}
