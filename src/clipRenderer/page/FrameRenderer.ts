import { createCameraPath } from '../cameraPath';
import { type Camera, FRAME_HEIGHT, FRAME_WIDTH } from '../projection';
import type { ClipScene, GroundImagery } from '../protocol';
import { getItem } from '../route';
import { getTimelineState } from '../timeline';
import { type Context, createContext } from './canvas';
import { drawBranding } from './drawBranding';
import { drawFigures } from './drawFigures';
import { drawRoute } from './drawRoute';
import { GroundLayer } from './GroundLayer';
import { createGroundTextures, type GroundCredit } from './groundTextures';

/** Draws any frame of a clip at any width. The preview, the video and the photo all use it. */
export class FrameRenderer {
  private readonly context = createContext(FRAME_WIDTH, FRAME_HEIGHT);
  private readonly ground: GroundLayer;
  private clip: { scene: ClipScene; cameras: Camera[] } | null = null;
  private credit: GroundCredit | null = null;
  /** A cache, which is cleared when the scene, the credit or the width changes. */
  private branding: Context | null = null;

  constructor(onContextLost: () => void) {
    this.ground = new GroundLayer(onContextLost);
  }

  get canvas(): HTMLCanvasElement {
    return this.context.canvas;
  }

  setScene(scene: ClipScene): void {
    this.clip = { scene, cameras: createCameraPath(scene.points) };
    this.branding = null;
  }

  async setImagery(imagery: GroundImagery | null): Promise<void> {
    const textures = await createGroundTextures(imagery);
    this.ground.setTextures(textures);
    this.credit = textures.credit;
    this.branding = null;
  }

  /** Draws nothing until the scene and the imagery are set. */
  drawFrame(frameIndex: number, width: number): void {
    const { context, canvas, clip, credit } = this;
    if (!clip || !credit) return;
    if (canvas.width !== width) {
      Object.assign(canvas, { width, height: Math.round((width * FRAME_HEIGHT) / FRAME_WIDTH) });
      this.branding = null;
    }
    if (!this.branding) {
      this.branding = createContext(canvas.width, canvas.height);
      scaleToFrame(this.branding);
      drawBranding(this.branding, clip.scene, credit);
    }

    const camera = getItem(clip.cameras, frameIndex);
    const state = getTimelineState(frameIndex);
    scaleToFrame(context);
    this.ground.drawGround(context, camera);
    drawRoute(context, camera, clip.scene.points, state);
    context.drawImage(this.branding.canvas, 0, 0, FRAME_WIDTH, FRAME_HEIGHT);
    drawFigures(context, clip.scene, state);
  }
}

function scaleToFrame(context: Context): void {
  context.setTransform(context.canvas.width / FRAME_WIDTH, 0, 0, context.canvas.height / FRAME_HEIGHT, 0, 0);
}
