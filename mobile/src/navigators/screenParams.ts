import type { Convoy } from '@gabarit/core/schemas/convoy';
import type { Position } from '@gabarit/core/schemas/geometry';
import type { Structure } from '@gabarit/core/schemas/structure';
import type { Prescription } from '@gabarit/core/schemas/teSection';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { ReportDraft } from '../services/reports/reportDraftStorage';

export type TabParams = {
  Map: undefined;
  MyRoutes: undefined;
  Structures: undefined;
  Settings: undefined;
};

export type StackParams = {
  SignIn: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** The sign-in screen, opened over the app once the session has expired or to reset the password. */
  RenewSession: { isPasswordReset: true } | undefined;
  /** `structure` and `prescriptions` are shown at once, offline too, while the detail loads. */
  StructureDetail: { structure: Structure; convoy?: Convoy | null; prescriptions?: Prescription[] };
  /** Without `routeId`, the editor starts a new draft. */
  RouteEditor: { routeId?: string };
  ConvoyProfiles: undefined;
  ArchivedRoutes: undefined;
  ShareRoute: { routeId: string };
  ImportRoute: undefined;
  ExportRoute: { routeId: string };
  PendingOps: undefined;
  Briefing: { routeId: string };
  Guidance: undefined;
  /** `draft` is a form that was not sent before the app was killed. */
  ReportComposer: { structure?: Structure; position?: Position; draft?: ReportDraft };
  ReportDetail: { reportId: string };
  Moderation: undefined;
  BlockedUsers: undefined;
  Account: undefined;
  DisplaySettings: undefined;
  VoiceSettings: undefined;
  Disclaimer: undefined;
  DataSources: undefined;
  Store: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

export function useAppNavigation(): StackNavigationProp<StackParams> {
  return useNavigation<StackNavigationProp<StackParams>>();
}
