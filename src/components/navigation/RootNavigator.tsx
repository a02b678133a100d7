import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, Suspense, type ReactElement, type ReactNode } from 'react';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { CutListScreen } from '../screens/cutList/CutListScreen';
import { EstimateScreen } from '../screens/estimate/EstimateScreen';
import { PanelEditorScreen } from '../screens/panels/PanelEditorScreen';
import { DefaultPricingScreen } from '../screens/pricing/DefaultPricingScreen';
import { JobPricingScreen } from '../screens/pricing/JobPricingScreen';
import { EditProjectScreen } from '../screens/projects/EditProjectScreen';
import { NewProjectScreen } from '../screens/projects/NewProjectScreen';
import { ProjectDetailScreen } from '../screens/projects/ProjectDetailScreen';
import { AcceptQuoteScreen } from '../screens/quotes/AcceptQuoteScreen';
import { QuoteHistoryScreen } from '../screens/quotes/QuoteHistoryScreen';
import { QuotePreviewScreen } from '../screens/quotes/QuotePreviewScreen';
import { SavedQuoteScreen } from '../screens/quotes/SavedQuoteScreen';
import { ReorderScreen } from '../screens/sections/ReorderScreen';
import { BusinessDetailsScreen } from '../screens/settings/BusinessDetailsScreen';
import { QuoteWordingScreen } from '../screens/settings/QuoteWordingScreen';
import { UnitsAndCurrencyScreen } from '../screens/settings/UnitsAndCurrencyScreen';
import { AddWallScreen } from '../screens/templates/AddWallScreen';
import { TemplateScreen } from '../screens/templates/TemplateScreen';
import { EXPLICIT_FONT_WEIGHTS, TYPOGRAPHY } from '../theme/typography';
import { Progress } from '../ui/Progress';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<StackRoutes>();

// A static import would evaluate three at launch.
const LazyPreview3dScreen = lazy(async () => ({
  default: (await import('../screens/preview3d/Preview3dScreen')).Preview3dScreen,
}));

function renderWithSuspense({ children }: { children: ReactNode }): ReactElement {
  return <Suspense fallback={<Progress />}>{children}</Suspense>;
}

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const { fontFamily, fontSize } = TYPOGRAPHY.heading;
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerBackButtonDisplayMode: 'minimal',
          // The long-press menu can remove several screens without the unsaved-changes question.
          headerBackButtonMenuEnabled: false,
          headerTintColor: theme.colors.primary,
          headerTitleStyle: {
            fontFamily,
            fontSize,
            fontWeight: EXPLICIT_FONT_WEIGHTS?.semiBold,
            color: theme.colors.text,
          },
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false, title: 'CageTally' }}
        />
        <Stack.Screen
          name="NewProject"
          component={NewProjectScreen}
          options={{ title: 'New project' }}
        />
        <Stack.Screen
          name="EditProject"
          component={EditProjectScreen}
          options={{ title: 'Edit project' }}
        />
        <Stack.Screen
          name="ProjectDetail"
          component={ProjectDetailScreen}
          options={{ title: 'Project' }}
        />
        <Stack.Screen
          name="PanelEditor"
          component={PanelEditorScreen}
          options={{ title: 'Panel' }}
        />
        <Stack.Screen name="Reorder" component={ReorderScreen} />
        <Stack.Screen name="AddWall" component={AddWallScreen} options={{ title: 'Add wall' }} />
        <Stack.Screen
          name="Template"
          component={TemplateScreen}
          options={{ title: 'Start from a template' }}
        />
        <Stack.Screen
          name="Preview3d"
          component={LazyPreview3dScreen}
          layout={renderWithSuspense}
          options={{ title: '3D preview', fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="CutList" component={CutListScreen} options={{ title: 'Cut list' }} />
        <Stack.Screen name="Estimate" component={EstimateScreen} />
        <Stack.Screen
          name="JobPricing"
          component={JobPricingScreen}
          options={{ title: 'Pricing for this job' }}
        />
        <Stack.Screen
          name="QuotePreview"
          component={QuotePreviewScreen}
          options={{ title: 'Quote preview' }}
        />
        <Stack.Screen
          name="QuoteHistory"
          component={QuoteHistoryScreen}
          options={{ title: 'Quotes' }}
        />
        <Stack.Screen name="SavedQuote" component={SavedQuoteScreen} options={{ title: 'Quote' }} />
        <Stack.Screen
          name="AcceptQuote"
          component={AcceptQuoteScreen}
          options={{ title: 'Accept and sign', gestureEnabled: false }}
        />
        <Stack.Screen
          name="BusinessDetails"
          component={BusinessDetailsScreen}
          options={{ title: 'Business details' }}
        />
        <Stack.Screen
          name="UnitsAndCurrency"
          component={UnitsAndCurrencyScreen}
          options={{ title: 'Units and currency' }}
        />
        <Stack.Screen
          name="DefaultPricing"
          component={DefaultPricingScreen}
          options={{ title: 'Default pricing' }}
        />
        <Stack.Screen
          name="QuoteWording"
          component={QuoteWordingScreen}
          options={{ title: 'Quote wording' }}
        />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
