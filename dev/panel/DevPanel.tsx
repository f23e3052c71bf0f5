import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { skip } from 'rxjs';
import { Field, Icon, Text, Touchable } from '../../src/components/ui';
import { colors, spacing } from '../../src/theme';
import { subscribeToValues, type SharedItem } from '../gateways/device.fakes';
import { AccountPanel } from './AccountPanel';
import { ClipPanel } from './ClipPanel';
import { MapPanel } from './MapPanel';
import type { PanelProps } from './PanelProps';
import { RecordingPanel } from './RecordingPanel';
import { WatchPanel } from './WatchPanel';

/** Controls for the stand-ins, behind a small handle at the screen's edge. It opens when something is shared. */
export function DevPanel({ gateways }: PanelProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [sharedItem, setSharedItem] = useState<SharedItem>();

  useEffect(
    () =>
      subscribeToValues(gateways.share.items$.pipe(skip(1)), (items) => {
        setSharedItem(items.at(-1));
        setIsOpen(true);
      }),
    [gateways],
  );

  return (
    <>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={{ padding: spacing.lg, gap: spacing.lg }}>
          {sharedItem && (
            <Field label="Share sheet">
              <Text variant="secondary" selectable>
                {describeSharedItem(sharedItem)}
              </Text>
            </Field>
          )}
          <AccountPanel gateways={gateways} />
          <RecordingPanel gateways={gateways} />
          <MapPanel gateways={gateways} />
          <ClipPanel gateways={gateways} />
          <WatchPanel gateways={gateways} />
        </ScrollView>
      )}
      <Touchable aria-label="Dev panel" onPress={() => setIsOpen(!isOpen)} style={styles.handle}>
        <Icon name={isOpen ? 'chevron-forward' : 'code-slash'} size={12} color={colors.textOnAccent} />
      </Touchable>
    </>
  );
}

function describeSharedItem(item: SharedItem): string {
  if (item.type === 'text') return item.message;
  return item.type === 'file' ? `A file of type ${item.mimeType}` : 'A picture of the card';
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 300,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 16,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.opponent,
  },
});
