import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TitleKind } from '@/constants/titles';

export type TabParamList = {
  Practice: undefined;
  /** `localDate` selects a day; without it the calendar keeps its selection. */
  Calendar: { localDate: string } | undefined;
  /** `kind` selects a collection. */
  Titles: { kind: TitleKind } | undefined;
  Clips: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Camera Setup and Live Session, which share one running camera. */
  Session: undefined;
  Summary: undefined;
  SessionDetail: { sessionId: string };
  ShareCard: undefined;
  PlacementGuide: undefined;
  ClipPlayer: { clipId: string };
  Compare: { clipIds: [string, string] };
  Backup: undefined;
  Privacy: undefined;
  Notices: undefined;
  /** An entry of app/notices/notices.json. */
  License: { name: string; license: string; copyright: string; textIndex: number };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation by declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
