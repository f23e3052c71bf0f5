import type { ComponentType } from 'react';
import type { TextInputProps, View } from 'react-native';

export type Unsubscribe = () => void;

export interface NetworkGateway {
  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LinkGateway {
  /** Reports the path of the link that started the app, and of each link after it. */
  onLinkOpen(listener: (path: string) => void): Unsubscribe;
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export interface ShareGateway {
  shareText(message: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Shares a PNG of a mounted view, which needs `collapsable={false}`. */
  shareView(view: View): Promise<void>;
}

export interface HapticsGateway {
  playSelection(): void;
  playSuccess(): void;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The deep link path that a tap opens. */
  path: string;
}

export interface Reminder extends LocalNotification {
  date: Date;
}

export interface LocalNotificationGateway {
  showNotification(notification: LocalNotification): Promise<void>;
  /** Replaces the group's reminders, which fire while the app is closed too. Asks for permission once. */
  replaceReminders(group: string, reminders: Reminder[]): Promise<void>;
  cancelAllReminders(): Promise<void>;
  onNotificationOpen(listener: (path: string) => void): Unsubscribe;
}

export interface DateTimePickerProps {
  /** The accessibility label. */
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}

/** Native views that differ between a phone and the browser preview. */
export interface ViewGateways {
  /** A text input that a bottom sheet keeps above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
  /** A compact control that shows the value and opens the platform's picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
