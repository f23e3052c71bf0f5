import type { ComponentType, ReactNode } from 'react';
import { TabHeader } from './Header';
import { Gutter, Screen } from './Screen';
import { SegmentedControl } from './SegmentedControl';

interface ScreenSection<Value> {
  value: Value;
  label: string;
  Content: ComponentType;
  /** Follows `headerActions` while this section is selected. */
  HeaderAction?: ComponentType;
}

interface SectionedScreenProps<Value> {
  title: string;
  headerActions: ReactNode;
  sections: readonly [ScreenSection<Value>, ...ScreenSection<Value>[]];
  /** The first section stands in for a value that no section has. */
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A tab's screen that shows one of its sections at a time. */
export function SectionedScreen<Value extends string>({
  title,
  headerActions,
  sections,
  selectedValue,
  onSelect,
}: SectionedScreenProps<Value>) {
  const { value, Content, HeaderAction } =
    sections.find((section) => section.value === selectedValue) ?? sections[0];
  return (
    <Screen
      isTab
      header={
        <TabHeader title={title}>
          {headerActions}
          {HeaderAction && <HeaderAction />}
        </TabHeader>
      }
    >
      <Gutter>
        <SegmentedControl options={sections} value={value} onChange={onSelect} />
      </Gutter>
      <Content />
    </Screen>
  );
}
