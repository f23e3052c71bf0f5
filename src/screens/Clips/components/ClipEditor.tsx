import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClipFormat } from '../../../clipRenderer/protocol';
import type { RouteLayout } from '../../../clipRenderer/routeLayout';
import { Button, Column, Notice, Screen } from '../../../components/ui';
import { useGateways } from '../../../hooks/useAppContext';
import type { Activity } from '../../../models/activity.model';
import { colors, spacing } from '../../../theme';
import { type ClipOptions, createClipScene, listMetricOptions } from '../clipOptions';
import { type ClipAction, useClipActions } from '../hooks/useClipActions';
import { useClipSession } from '../hooks/useClipSession';
import { useGroundImagery } from '../hooks/useGroundImagery';
import { ClipActionButtons } from './ClipActionButtons';
import { ClipControls } from './ClipControls';
import { ClipFrame } from './ClipFrame';
import { CrashOverlay, ExportOverlay, LoadingOverlay, ResultOverlay } from './ClipOverlays';
import { ClipProblemSheet } from './ClipProblemSheet';

interface ClipEditorProps {
  activity: Activity;
  layout: RouteLayout;
  options: ClipOptions;
  onOptionsChange: (options: ClipOptions) => void;
  renderHeader: (isExporting: boolean) => ReactNode;
}

/** Save, Post and Share export the clip first, unless its file already matches the options. */
export function ClipEditor({ activity, layout, options, onOptionsChange, renderHeader }: ClipEditorProps) {
  const { ClipRendererView, GroundCapture, links } = useGateways();
  const isFocused = useIsFocused();
  const { mapType, format, metrics } = options;
  const scene = useMemo(() => createClipScene(activity, layout, metrics), [activity, layout, metrics]);
  const ground = useGroundImagery(mapType);
  const { session, pageKey, pageStatus, exportState } = useClipSession({
    scene,
    format,
    imagery: ground.imagery,
    isImageryLoading: ground.isLoading,
  });
  const { runAction, savedUri, isGalleryDenied, dismissGalleryDenial } = useClipActions();
  const [lastAction, setLastAction] = useState<ClipAction>('save');
  const isExporting = exportState.status === 'exporting';
  const failure = exportState.status === 'failed' ? exportState.reason : null;
  const problem = isGalleryDenied ? 'galleryDenied' : failure;

  const changeOptions = (changes: Partial<ClipOptions>) => {
    const isUnchanged = changes.format === format || changes.mapType === mapType;
    if (isUnchanged) return;
    session.resetExport();
    onOptionsChange({ ...options, ...changes });
  };

  const startAction = (action: ClipAction, exportFormat: ClipFormat = format) => {
    setLastAction(action);
    if (exportState.status === 'exported') void runAction(action, exportState.media);
    else session.requestExport(exportFormat, (media) => void runAction(action, media));
  };

  const closeProblem = () => (isGalleryDenied ? dismissGalleryDenial() : session.dismissFailure());

  const resolveProblem = () => {
    closeProblem();
    if (problem === 'galleryDenied') void links.openAppSettings();
    if (problem === 'interrupted' || problem === 'notWritten') startAction(lastAction);
    if (problem === 'noEncoder') {
      changeOptions({ format: 'photo' });
      startAction(lastAction, 'photo');
    }
  };

  const retryCapture = () => {
    session.resetExport();
    ground.retryCapture();
  };

  const renderOverlay = () => {
    if (exportState.status === 'exported') {
      const { media } = exportState;
      return <ResultOverlay media={media} isSaved={media.uri === savedUri} isVisible={isFocused} />;
    }
    if (pageStatus === 'crashed') return <CrashOverlay onReload={() => session.resetExport()} />;
    if (pageStatus === 'loading') return <LoadingOverlay message="Building your route" />;
    if (ground.isLoading) return <LoadingOverlay message="Loading the map" />;
    return isExporting && <ExportOverlay format={format} fraction={exportState.fraction} />;
  };

  const footer = isExporting ? (
    <Button label="Cancel" variant="secondary" flex={1} onPress={() => session.resetExport()} />
  ) : (
    <ClipActionButtons onPress={startAction} />
  );

  return (
    <Screen header={renderHeader(isExporting)} footer={footer}>
      <Column flex={1} gap={spacing.md} style={styles.content}>
        <ClipFrame>
          <View role="img" aria-label={`3D ${format} of ${activity.title}`} accessible style={styles.preview}>
            {GroundCapture && ground.isLoading && (
              <GroundCapture
                key={mapType}
                regions={layout.regions}
                mapType={mapType}
                onFinish={ground.finishCapture}
              />
            )}
            <View style={styles.renderer}>
              <ClipRendererView
                key={pageKey}
                ref={session.rendererRef}
                isExporting={isExporting}
                onEvent={session.receiveEvent}
              />
            </View>
          </View>
          {renderOverlay()}
        </ClipFrame>
        {ground.hasFailed && (
          <Notice
            icon="map-outline"
            message="The map didn't load, so your clip uses Outdo's terrain."
            action={<Button label="Retry" variant="secondary" isSmall onPress={retryCapture} />}
          />
        )}
        <ClipControls
          options={options}
          metricOptions={listMetricOptions(activity, layout)}
          hasMapTypes={ground.hasSource}
          onChange={changeOptions}
        />
      </Column>
      {problem && (
        <ClipProblemSheet
          problem={problem}
          onResolve={resolveProblem}
          onShare={() => startAction('share')}
          onClose={closeProblem}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  preview: { flex: 1, pointerEvents: 'none' },
  renderer: { flex: 1, backgroundColor: colors.surface },
});
