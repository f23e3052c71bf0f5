import { FRAME_WIDTH } from '../projection';
import type { ClipFormat, PreviewMode, RendererCommand, RendererEvent } from '../protocol';
import { FRAME_COUNT, FRAME_RATE } from '../timeline';
import { encodePhoto, encodeVideo, MissingEncoderError } from './encodeClip';
import { FrameRenderer } from './FrameRenderer';

const CHUNK_BYTES = 384 * 1024;
const STILL_FRAME_INDEXES = { paused: 200, photo: FRAME_COUNT - 1 };

/** Runs the app's commands in order, and shows the preview while no export runs. */
export class ClipPage {
  private readonly renderer: FrameRenderer;
  private queue = Promise.resolve();
  private exportController = new AbortController();
  private isExporting = false;
  private previewMode: PreviewMode = 'paused';
  private playStartTimeMs = 0;
  private shownFrameIndex: number | null = null;
  private animationFrameId = 0;

  constructor(private readonly sendEvent: (event: RendererEvent) => void) {
    this.renderer = new FrameRenderer(() => sendEvent({ type: 'crashed' }));
    document.body.append(this.renderer.canvas);
    window.addEventListener('resize', () => this.refreshPreview());
  }

  receiveCommand(command: RendererCommand): void {
    if (command.type === 'cancelExport') return this.exportController.abort();
    if (command.type === 'startExport') this.exportController = new AbortController();
    const { signal } = this.exportController;
    this.queue = this.queue
      .then(() => this.runCommand(command, signal))
      .then(() => this.refreshPreview())
      .catch(() => this.sendEvent({ type: 'crashed' }));
  }

  private runCommand(command: RendererCommand, signal: AbortSignal): void | Promise<void> {
    switch (command.type) {
      case 'setScene':
        return this.renderer.setScene(command.scene);
      case 'setImagery':
        return this.renderer.setImagery(command.imagery);
      case 'setPreviewMode':
        this.previewMode = command.mode;
        this.playStartTimeMs = performance.now();
        return;
      case 'startExport':
        return this.exportClip(command.exportId, command.format, signal);
    }
  }

  private refreshPreview(): void {
    this.shownFrameIndex = null;
    cancelAnimationFrame(this.animationFrameId);
    this.animationFrameId = requestAnimationFrame(() => this.drawPreview());
  }

  private drawPreview(): void {
    const width = Math.min(FRAME_WIDTH, Math.round(innerWidth * devicePixelRatio));
    if (this.isExporting || width === 0) return;
    const playedFrameCount = Math.floor(((performance.now() - this.playStartTimeMs) / 1000) * FRAME_RATE);
    const frameIndex =
      this.previewMode === 'playing' ? playedFrameCount % FRAME_COUNT : STILL_FRAME_INDEXES[this.previewMode];
    if (frameIndex !== this.shownFrameIndex) this.renderer.drawFrame(frameIndex, width);
    this.shownFrameIndex = frameIndex;
    if (this.previewMode === 'playing')
      this.animationFrameId = requestAnimationFrame(() => this.drawPreview());
  }

  private async exportClip(exportId: number, format: ClipFormat, signal: AbortSignal): Promise<void> {
    const sendProgress = (fraction: number) => this.sendEvent({ type: 'progress', exportId, fraction });
    this.isExporting = true;
    try {
      const file = await (format === 'photo'
        ? encodePhoto(this.renderer)
        : encodeVideo(this.renderer, signal, sendProgress));
      for (let offset = 0; offset < file.size; offset += CHUNK_BYTES)
        this.sendEvent({
          type: 'chunk',
          exportId,
          base64: await readBase64(file.slice(offset, offset + CHUNK_BYTES)),
        });
      this.sendEvent({ type: 'exported', exportId });
    } catch (error) {
      const reason = error instanceof MissingEncoderError ? 'noEncoder' : 'interrupted';
      if (!signal.aborted) this.sendEvent({ type: 'failed', exportId, reason });
    } finally {
      this.isExporting = false;
    }
  }
}

function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).replace(/^data:[^,]*,/, ''));
    reader.onerror = () => reject(reader.error ?? new Error('FileReader failed'));
    reader.readAsDataURL(blob);
  });
}
