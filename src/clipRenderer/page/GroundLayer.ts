import { DETAIL_SIDE, WIDE_SIDE } from '../groundSquares';
import { type Camera, FRAME_HEIGHT, FRAME_WIDTH, unprojectPoint } from '../projection';
import type { Context } from './canvas';
import type { GroundTextures } from './groundTextures';

/** The sky covers the frame above this y. */
export const GROUND_TOP = 270;
const GROUND_HEIGHT = FRAME_HEIGHT - GROUND_TOP;
const CORNERS = [
  [-1, 1],
  [1, 1],
  [-1, -1],
  [1, -1],
] as const;

// A corner holds its clip-space x and y, multiplied by its depth, and its position on the ground.
const VERTEX_SHADER = `
  attribute vec4 corner;
  varying vec2 ground;
  void main() {
    ground = vec2(corner.z, -corner.w);
    gl_Position = vec4(corner.xy, 0.0, abs(corner.x));
  }`;

const FRAGMENT_SHADER = `
  precision highp float;
  uniform sampler2D wide;
  uniform sampler2D detail;
  varying vec2 ground;
  void main() {
    vec2 offset = ground / ${DETAIL_SIDE.toFixed(1)};
    float wideWeight = smoothstep(0.42, 0.5, max(abs(offset.x), abs(offset.y)));
    vec4 color = texture2D(detail, offset + 0.5);
    if (wideWeight > 0.0) color = mix(color, texture2D(wide, ground / ${WIDE_SIDE.toFixed(1)} + 0.5), wideWeight);
    gl_FragColor = color;
  }`;

/** Draws the ground's textures in perspective, with WebGL. */
export class GroundLayer {
  private readonly canvas = document.createElement('canvas');
  private readonly gl: WebGLRenderingContext;

  constructor(onContextLost: () => void) {
    const gl = this.canvas.getContext('webgl', { alpha: false, antialias: false, depth: false });
    if (!gl) throw new Error('Cannot create a WebGL context');
    this.gl = gl;
    this.canvas.addEventListener('webglcontextlost', onContextLost);

    const program = createProgram(gl);
    gl.useProgram(program);
    gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
    const cornerLocation = gl.getAttribLocation(program, 'corner');
    gl.enableVertexAttribArray(cornerLocation);
    gl.vertexAttribPointer(cornerLocation, 4, gl.FLOAT, false, 0, 0);
    ['wide', 'detail'].forEach((name, unit) => {
      gl.activeTexture(gl.TEXTURE0 + unit);
      gl.bindTexture(gl.TEXTURE_2D, gl.createTexture());
      gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
      gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.MIRRORED_REPEAT);
      gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.MIRRORED_REPEAT);
      gl.uniform1i(gl.getUniformLocation(program, name), unit);
    });
  }

  setTextures({ wide, detail }: GroundTextures): void {
    const { gl } = this;
    [wide, detail].forEach((texture, unit) => {
      gl.activeTexture(gl.TEXTURE0 + unit);
      gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, texture);
    });
  }

  drawGround(context: Context, camera: Camera): void {
    const { gl, canvas } = this;
    if (canvas.width !== context.canvas.width) {
      canvas.width = context.canvas.width;
      canvas.height = Math.round((GROUND_HEIGHT * canvas.width) / FRAME_WIDTH);
      gl.viewport(0, 0, canvas.width, canvas.height);
    }
    const corners = CORNERS.flatMap(([clipX, clipY]) => {
      const framePoint = { x: clipX < 0 ? 0 : FRAME_WIDTH, y: clipY < 0 ? FRAME_HEIGHT : GROUND_TOP };
      const { x, y, depth } = unprojectPoint(camera, framePoint);
      return [clipX * depth, clipY * depth, x, y];
    });
    gl.bufferData(gl.ARRAY_BUFFER, new Float32Array(corners), gl.DYNAMIC_DRAW);
    gl.drawArrays(gl.TRIANGLE_STRIP, 0, CORNERS.length);
    context.drawImage(canvas, 0, GROUND_TOP, FRAME_WIDTH, GROUND_HEIGHT);
  }
}

function createProgram(gl: WebGLRenderingContext): WebGLProgram {
  const program = gl.createProgram();
  for (const [type, source] of [
    [gl.VERTEX_SHADER, VERTEX_SHADER],
    [gl.FRAGMENT_SHADER, FRAGMENT_SHADER],
  ] as const) {
    const shader = gl.createShader(type);
    if (!shader) throw new Error(`Cannot create a shader of type ${type}`);
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  }
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS))
    throw new Error(`Cannot link the ground program: ${gl.getProgramInfoLog(program)}`);
  return program;
}
