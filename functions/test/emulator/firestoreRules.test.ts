import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import deployedConfig from '../../../firebase.json';
import { EMULATOR_PROJECT_ID } from '../../dev/emulatorUrls';

const USER_ID = 'user-1';
const DOCUMENT_DATA = { ownerId: USER_ID, active: false, role: 'parent' };
const COLLECTION_PATHS = [
  'entitlements',
  'roles',
  'users',
  `users/${USER_ID}/entitlements`,
  'arbitrary/nested/path',
];

let environment;

beforeAll(async () => {
  // The SDK logs a warning for every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { rules: readFileSync(deployedConfig.firestore.rules, 'utf8') },
  });
});

afterAll(() => environment.cleanup());

function expectDenied(operation) {
  return expect(operation).rejects.toMatchObject({ code: 'permission-denied' });
}

describe.each([
  ['an unauthenticated client', null, {}],
  ['an anonymous user', USER_ID, { firebase: { sign_in_provider: 'anonymous' } }],
  ['a signed-in user', USER_ID, { firebase: { sign_in_provider: 'password' } }],
  ['a user with admin claims', USER_ID, { admin: true, role: 'admin' }],
])('%s', (_description, userId, claims) => {
  let firestore;

  beforeAll(() => {
    const context = userId
      ? environment.authenticatedContext(userId, claims)
      : environment.unauthenticatedContext();
    firestore = context.firestore();
  });

  describe('with an empty database', () => {
    beforeAll(() => environment.clearFirestore());

    test.each(COLLECTION_PATHS)('cannot create in %s', (path) =>
      expectDenied(setDoc(doc(firestore, path, USER_ID), DOCUMENT_DATA)),
    );
  });

  describe.each(COLLECTION_PATHS)('with a document that the server wrote in %s', (path) => {
    beforeAll(() =>
      environment.withSecurityRulesDisabled((context) =>
        setDoc(doc(context.firestore(), path, USER_ID), DOCUMENT_DATA),
      ),
    );

    test('cannot read', () => expectDenied(getDoc(doc(firestore, path, USER_ID))));

    test('cannot list', async () => {
      const documents = collection(firestore, path);
      await expectDenied(getDocs(documents));
      await expectDenied(getDocs(query(documents, where('ownerId', '==', USER_ID))));
      await expectDenied(getDocs(collectionGroup(firestore, documents.id)));
    });

    test('cannot update', () =>
      expectDenied(updateDoc(doc(firestore, path, USER_ID), { active: true, role: 'admin' })));

    test('cannot delete', () => expectDenied(deleteDoc(doc(firestore, path, USER_ID))));
  });
});
