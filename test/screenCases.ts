import { act } from '@testing-library/react-native';
import { getUnits } from '@/curriculum/catalog';
import { getAllBooks } from '@/data/books';
import { GAME_TITLES } from '@/data/games';
import { LEGAL_DOCUMENTS } from '@/data/legalDocuments';
import { CATEGORIES, getWorksheets } from '@/worksheets/catalog';
import { launchApp, openRoute, pressButton } from './appDriver';

const [UNIT] = getUnits('baca');
const [BOOK] = getAllBooks();
const [WORKSHEET] = getWorksheets('lines');
const source = { category: 'lines' };

/**
 * One case for each route of the root stack. `content` is a text or an accessibility label that the
 * screen must show, `isParent` marks a route behind the lock, and `isTimeLimited` one that the time
 * limit replaces.
 */
export const ROUTE_CASES = Object.entries({
  Welcome: { testID: 'welcome', content: 'Mulai' },
  ParentLock: { testID: 'parent-lock', content: ' kali ' },
  Activity: {
    testID: 'activity-player',
    content: 'Dengarkan lagi',
    params: { activityId: UNIT.activityIds[0] },
  },
  Book: { testID: 'book-title-page', content: BOOK.title, params: { slug: BOOK.slug } },
  DailySession: { testID: 'activity-player', content: 'Dengarkan lagi' },
  ...markCases('isTimeLimited', {
    Bookshelf: { testID: 'bookshelf', content: BOOK.title },
    ChildHome: { testID: 'child-home', content: 'Sari' },
    ChildPicker: { testID: 'child-picker', content: 'Sari' },
    Gallery: { testID: 'gallery', content: 'bintang' },
    GameList: { testID: 'game-list', content: GAME_TITLES.coloring },
    SubjectMap: { testID: 'subject-map', content: UNIT.titleId, params: { subjectId: 'baca' } },
  }),
  ...markCases('isParent', {
    AddChild: { testID: 'name-screen', content: 'Tambah anak' },
    ChildName: { testID: 'name-screen', content: 'Nama anak' },
    HomeActivities: { testID: 'home-activities-screen', content: UNIT.homeIdea },
    LegalDocument: {
      testID: 'legal-screen',
      content: LEGAL_DOCUMENTS.privacy.sections[0][1],
      params: { documentId: 'privacy' },
    },
    Licenses: { testID: 'licenses-screen', content: 'Lexend' },
    MonthlyPacks: { testID: 'monthly-packs', content: 'Paket Bulanan' },
    ParentHome: { testID: 'parent-home', content: 'Laporan' },
    ParentTabs: { testID: 'report-screen', content: 'Sari' },
    TimeExtension: { testID: 'time-extension-screen', content: 'Masih ada waktu' },
    WorksheetList: { testID: 'worksheet-list', content: WORKSHEET.title, params: { source } },
    WorksheetPreview: {
      testID: 'worksheet-preview',
      content: 'Sari',
      params: { source, worksheetIds: [WORKSHEET.id] },
    },
  }),
});

export const TAB_CASES = Object.entries({
  Report: { testID: 'report-screen', content: 'Keterampilan' },
  Worksheets: { testID: 'worksheets-screen', content: CATEGORIES.lines.title },
  Store: { testID: 'store-screen', content: 'Pulihkan' },
  Settings: { testID: 'settings-screen', content: 'Volume narator' },
});

async function openMap(params, buttonTestID) {
  await launchApp({ usedSeconds: 60 });
  await openRoute('SubjectMap', params);
  await pressButton(buttonTestID);
}

async function openSettings(buttonTestID) {
  const app = await launchApp({ children: [{ name: 'Budi' }, { name: 'Sari' }] });
  await app.openParentRoute('ParentTabs', { screen: 'Settings' });
  await pressButton(buttonTestID);
}

/** Each dialog's `testID`, and a function that launches the app and opens it. */
export const DIALOG_CASES = Object.entries({
  'activity-grid': () => openMap({ subjectId: 'baca' }, 'unit-baca-1-activities'),
  'home-idea-dialog': () =>
    openMap({ subjectId: 'permainan', gameId: 'coloring' }, 'home-idea-card'),
  'child-switcher-dialog': () => openSettings('child-switcher'),
  'deletion-dialog': () => openSettings('reset-progress'),
  'storage-warning': async () => {
    const { stores } = await launchApp();
    act(() => stores.storage.status.setState({ hasFailingWrite: true }));
  },
});

function markCases(flagName, cases) {
  return Object.fromEntries(
    Object.entries(cases).map(([routeName, fields]) => [
      routeName,
      { ...fields, [flagName]: true },
    ]),
  );
}
