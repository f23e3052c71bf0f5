import { createStore } from 'zustand';
import type { ClipFormat, ExportFailure, RendererCommand, RendererEvent } from '../../clipRenderer/protocol';
import { CLIP_DURATION_S } from '../../clipRenderer/timeline';
import { CLIP_FILE_TYPES, type ClipGateways, type ClipRendererHandle } from '../../gateways/clip.gateways';
import type { LocalMedia } from '../../gateways/media.gateways';

export type ClipFailure = ExportFailure | 'notWritten';

type ExportState =
  | { status: 'idle' }
  | { status: 'exporting'; fraction: number }
  | { status: 'exported'; media: LocalMedia }
  | { status: 'failed'; reason: ClipFailure };

interface SessionState {
  /** The key of the renderer's view, which changes when its page must load again. */
  pageKey: number;
  pageStatus: 'loading' | 'ready' | 'crashed';
  exportState: ExportState;
}

interface ExportJob {
  id: number;
  format: ClipFormat;
  isStarted: boolean;
  chunks: string[];
  onExported: (media: LocalMedia) => void;
}

/** The app's side of the conversation with one renderer page. It runs one export at a time. */
export class ClipSession {
  readonly store = createStore<SessionState>(() => ({
    pageKey: 0,
    pageStatus: 'loading',
    exportState: { status: 'idle' },
  }));
  readonly rendererRef: { current: ClipRendererHandle | null } = { current: null };
  private job: ExportJob | null = null;
  private jobCount = 0;

  constructor(private readonly gateways: Pick<ClipGateways, 'writeClipFile'>) {}

  sendCommand(command: RendererCommand): void {
    this.rendererRef.current?.sendCommand(command);
  }

  /** The export waits for `startRequestedExport`. */
  requestExport(format: ClipFormat, onExported: ExportJob['onExported']): void {
    this.resetExport();
    this.job = { id: ++this.jobCount, format, isStarted: false, chunks: [], onExported };
    this.store.setState({ exportState: { status: 'exporting', fraction: 0 } });
  }

  /** Call it once the page has the scene and its imagery. */
  startRequestedExport(): void {
    if (!this.job || this.job.isStarted) return;
    this.job.isStarted = true;
    this.sendCommand({ type: 'startExport', exportId: this.job.id, format: this.job.format });
  }

  /** Cancels a running export, discards a result or a failure, and reloads a crashed page. */
  resetExport(): void {
    this.endExport({ status: 'idle' });
    const { pageKey, pageStatus } = this.store.getState();
    if (pageStatus === 'crashed') this.store.setState({ pageKey: pageKey + 1, pageStatus: 'loading' });
  }

  dismissFailure(): void {
    if (this.store.getState().exportState.status === 'failed') this.endExport({ status: 'idle' });
  }

  interruptExport(): void {
    if (this.job) this.endExport({ status: 'failed', reason: 'interrupted' });
  }

  readonly receiveEvent = (event: RendererEvent): void => {
    if (event.type === 'ready') return this.store.setState({ pageStatus: 'ready' });
    if (event.type === 'crashed') {
      this.store.setState({ pageStatus: 'crashed' });
      return this.interruptExport();
    }
    const { job } = this;
    if (job?.id !== event.exportId) return;
    switch (event.type) {
      case 'progress':
        return this.store.setState({ exportState: { status: 'exporting', fraction: event.fraction } });
      case 'chunk':
        return void job.chunks.push(event.base64);
      case 'exported':
        return void this.writeFile(job);
      case 'failed':
        return this.endExport({ status: 'failed', reason: event.reason });
    }
  };

  private async writeFile(job: ExportJob): Promise<void> {
    const { format, chunks } = job;
    const uri = await this.gateways.writeClipFile(chunks, format).catch(() => null);
    if (this.job !== job) return;
    if (uri === null) return this.endExport({ status: 'failed', reason: 'notWritten' });
    const durationS = format === 'video' ? CLIP_DURATION_S : undefined;
    const media = { uri, type: format, mimeType: CLIP_FILE_TYPES[format].mimeType, durationS };
    this.endExport({ status: 'exported', media });
    job.onExported(media);
  }

  private endExport(exportState: ExportState): void {
    if (this.job?.isStarted) this.sendCommand({ type: 'cancelExport' });
    this.job = null;
    this.store.setState({ exportState });
  }
}
