import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Section } from '../../contract/catalogue';
import type { MovieSummary, Trailer } from '../../contract/movie';

export type TabParams = {
  Discover: undefined;
  Search: undefined;
  Lists: undefined;
};

/** Movies travel as summaries, so a screen can draw and act before any call. */
export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Section: { section: Section };
  Movie: { movie: MovieSummary };
  Reviews: { movie: MovieSummary };
  Trailer: { trailer: Trailer };
  Browser: { url: string; title: string };
  LinkAccount: undefined;
  Ratings: undefined;
  List: { listId: string };
  /** Edits `listId`, or makes a new list and adds `firstMovie` to it. */
  ListForm: { listId?: string; firstMovie?: MovieSummary };
  ManageLists: undefined;
  UnsentChanges: undefined;
  ThisWeek: undefined;
  Showtimes: { movie: MovieSummary };
  /** After a purchase, goes on to the showtimes of `movie`. */
  Upgrade: { movie?: MovieSummary };
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
