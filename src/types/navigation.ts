import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from './date';
import type { DDayDraft } from './dday';
import type { FramedPhoto, PickedPhoto } from './photo';

export interface EditorParams {
  /** Absent for a new D-day. */
  ddayId?: string;
  /** The date of a new D-day. Today when absent. */
  initialDate?: LocalDate;
  /** Opens the photo picker at once. */
  shouldPickPhoto?: boolean;
  /** The form and the picker's result, after Android destroyed the activity during a pick. */
  restoredDraft?: DDayDraft;
  pendingPhoto?: PickedPhoto;
  /** The Photo Framer's result. */
  framedPhoto?: FramedPhoto;
}

export type RootStackParamList = {
  List: undefined;
  Calendar: undefined;
  Detail: { ddayId: string };
  Editor: EditorParams;
  PhotoFramer: { photo: FramedPhoto };
  Import: undefined;
  Settings: undefined;
  Widgets: undefined;
  /** Without `widgetId` the screen creates a widget, for `ddayId` if that is given. */
  WidgetEditor: { widgetId?: string; ddayId?: string };
  Backup: undefined;
  About: undefined;
  Licenses: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation
    interface RootParamList extends RootStackParamList {}
  }
}
