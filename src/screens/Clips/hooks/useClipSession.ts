import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { ClipFormat, ClipScene, GroundImagery } from '../../../clipRenderer/protocol';
import { useGateways } from '../../../hooks/useAppContext';
import { ClipSession } from '../ClipSession';

interface ClipContent {
  scene: ClipScene;
  format: ClipFormat;
  imagery: GroundImagery | null;
  isImageryLoading: boolean;
}

/** Keeps the renderer's page in step with the clip's content, and starts a requested export when it is complete. */
export function useClipSession({ scene, format, imagery, isImageryLoading }: ClipContent) {
  const gateways = useGateways();
  const [session] = useState(() => new ClipSession(gateways));
  const { pageKey, pageStatus, exportState } = useStore(session.store);
  const isReady = pageStatus === 'ready';
  const isFocused = useIsFocused();
  const hasReducedMotion = useReducedMotion();
  const isPlaying = isFocused && !hasReducedMotion && exportState.status === 'idle';
  const videoMode = isPlaying ? 'playing' : 'paused';
  const mode = format === 'photo' ? 'photo' : videoMode;
  const canStartExport = isReady && !isImageryLoading && exportState.status === 'exporting';

  useEffect(() => {
    if (isReady) session.sendCommand({ type: 'setScene', scene });
  }, [session, isReady, scene]);
  useEffect(() => {
    if (isReady) session.sendCommand({ type: 'setImagery', imagery });
  }, [session, isReady, imagery]);
  useEffect(() => {
    if (isReady) session.sendCommand({ type: 'setPreviewMode', mode });
  }, [session, isReady, mode]);
  useEffect(() => {
    if (canStartExport) session.startRequestedExport();
  }, [session, canStartExport]);

  useEffect(() => {
    // The system suspends the page in the background, and can reclaim its encoder.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') session.interruptExport();
    });
    return () => {
      subscription.remove();
      session.interruptExport();
    };
  }, [session]);

  return { session, pageKey, pageStatus, exportState };
}
