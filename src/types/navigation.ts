import type { RouteProp } from '@react-navigation/native';
import type { SubjectId } from './catalog';

/** Routes that render only while the parent lock is open. */
export type ParentRouteParams = {
  ChildName: undefined;
};

export type RootStackParamList = ParentRouteParams & {
  Welcome: undefined;
  /** Replaces itself with `destination` after a correct answer. */
  ParentLock: { destination: keyof ParentRouteParams } | undefined;
  ChildHome: undefined;
  SubjectMap: { subjectId: SubjectId };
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
