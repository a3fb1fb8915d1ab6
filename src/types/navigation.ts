import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { GameId } from '@/data/games';
import type { LegalDocumentId } from '@/data/legalDocuments';
import type { SubjectId } from './catalog';
import type { Tier } from './purchases';
import type { WorksheetSource } from './worksheets';

export type ParentTabParamList = {
  Report: undefined;
  Worksheets: undefined;
  /** The locked content that led here, if any. The product for its `tier` is listed first. */
  Store: { tier: Tier; title: string } | undefined;
  Settings: undefined;
};

/** Routes that render only while the parent lock is open. */
export type ParentRouteParams = {
  AddChild: undefined;
  ChildName: undefined;
  HomeActivities: undefined;
  LegalDocument: { documentId: LegalDocumentId };
  Licenses: undefined;
  MonthlyPacks: undefined;
  ParentHome: undefined;
  ParentTabs: NavigatorScreenParams<ParentTabParamList>;
  TimeExtension: undefined;
  WorksheetList: { source: WorksheetSource };
  WorksheetPreview: { source: WorksheetSource; worksheetIds: readonly string[] };
};

type ParentDestination = {
  [Name in keyof ParentRouteParams]: {
    destination: Name;
    destinationParams?: ParentRouteParams[Name];
  };
}[keyof ParentRouteParams];

export type RootStackParamList = ParentRouteParams & {
  Welcome: undefined;
  /** Replaces itself with `destination` after a correct answer. */
  ParentLock: ParentDestination | undefined;
  ChildPicker: undefined;
  ChildHome: undefined;
  DailySession: undefined;
  Bookshelf: undefined;
  Book: { slug: string };
  Gallery: undefined;
  GameList: undefined;
  /** With `gameId`, the map shows the levels of that game. */
  SubjectMap: { subjectId: SubjectId; gameId?: GameId };
  Activity: { activityId: string };
};

export interface ScreenProps<RouteName extends keyof RootStackParamList> {
  route: RouteProp<RootStackParamList, RouteName>;
}

declare global {
  namespace ReactNavigation {
    // Declaration merging types useNavigation() and needs an interface.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
