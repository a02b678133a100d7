import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = { Projects: undefined; Materials: undefined; Settings: undefined };

type ProjectParameters = { projectId: string };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewProject: undefined;
  EditProject: ProjectParameters;
  /** `selectedPanelIds` opens select mode. */
  ProjectDetail: ProjectParameters & { selectedPanelIds?: string[] };
  /** Without `panelId`, the editor adds a panel to `sectionId` or to the last section. */
  PanelEditor: ProjectParameters & { panelId?: string; sectionId?: string };
  /** Reorders the panels of `sectionId`, or without it the sections. */
  Reorder: ProjectParameters & { sectionId?: string };
  AddWall: ProjectParameters;
  Template: ProjectParameters;
  Preview3d: ProjectParameters;
  CutList: ProjectParameters;
  Estimate: ProjectParameters;
  JobPricing: ProjectParameters;
  QuotePreview: ProjectParameters;
  QuoteHistory: ProjectParameters;
  /** Shows the signed PDF of `acceptanceId`, or without it the quote. */
  SavedQuote: ProjectParameters & { quoteVersionId: string; acceptanceId?: string };
  AcceptQuote: ProjectParameters & { quoteVersionId: string };
  BusinessDetails: undefined;
  UnitsAndCurrency: undefined;
  DefaultPricing: undefined;
  QuoteWording: undefined;
  Restore: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
