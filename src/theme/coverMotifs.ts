import type { Sport } from '@outdo/domain';

/** Line art on a 390 × 260 canvas. */
interface CoverMotif {
  path: string;
  /** A heavier line, such as a net. */
  emphasisPath?: string;
  transform?: string;
}

const joinPaths = (pathCount: number, createPath: (index: number) => string) =>
  Array.from({ length: pathCount }, (_, index) => createPath(index)).join('');

const createCircle = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${radius * 2} 0a${radius} ${radius} 0 1 0 ${-radius * 2} 0`;

function createContourRing(ringIndex: number): string {
  const pointCount = 72;
  const points = joinPaths(pointCount, (index) => {
    const angleRad = (index / pointCount) * 2 * Math.PI;
    const radiusFactor =
      1 + 0.13 * Math.sin(3 * angleRad + ringIndex * 0.3) + 0.07 * Math.sin(5 * angleRad + 1);
    const radius = (18 + ringIndex * 17) * radiusFactor;
    const [x, y] = [310 + 1.25 * radius * Math.cos(angleRad), 62 + radius * Math.sin(angleRad)];
    return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `${points}Z`;
}

/** Courts are drawn from above, 400 × 200 around the origin, and tilted into the top right corner. */
function createCourt(markings: string, emphasisPath = 'M0-112V112'): CoverMotif {
  return {
    path: `M-200-100H200V100H-200Z${markings}`,
    emphasisPath,
    transform: 'matrix(.86 -.4 .52 .68 300 92)',
  };
}

export const coverMotifs: Record<Sport, CoverMotif> = {
  run: {
    path: joinPaths(8, (lane) => {
      const radius = 70 + lane * 15;
      return `M260 ${-radius}H0A${radius} ${radius} 0 0 0 0 ${radius}`;
    }),
    transform: 'translate(335 205) rotate(-18)',
  },
  ride: { path: joinPaths(11, createContourRing) },
  swimming: {
    path: joinPaths(10, (lane) => `M0 ${lane * 22}q20-12 40 0${'t40 0'.repeat(11)}`),
    transform: 'translate(20 50) rotate(-14)',
  },
  tennis: createCourt('M-200-75H200M-200 75H200M-108-75V75M108-75V75M-108 0H108'),
  padel: createCourt(
    'M-140-100V100M140-100V100M-140 0H140M-200-112H-120M120-112H200M-200 112H-120M120 112H200',
  ),
  badminton: createCourt(
    'M-200-85H200M-200 85H200M-60-100V100M60-100V100M-178-100V100M178-100V100M-200 0H-60M60 0H200',
  ),
  pickleball: createCourt('M-64-100V100M64-100V100M-200 0H-64M64 0H200'),
  tableTennis: createCourt(`M-200 0H200${createCircle(60, -48, 9)}`),
  volleyball: createCourt('M-67-125V125M67-125V125'),
  football: createCourt(
    `${createCircle(0, 0, 38)}M-200-58h62V58h-62M200-58h-62V58h62M-200-26h22V26h-22M200-26h-22V26h22`,
    'M0-100V100',
  ),
  basketball: createCourt(
    `${createCircle(0, 0, 26)}M-200-88h40a90 90 0 0 1 0 176h-40M200-88h-40a90 90 0 0 0 0 176h40M-200-30h80V30h-80M200-30h-80V30h80${createCircle(-120, 0, 26)}${createCircle(120, 0, 26)}`,
    'M0-100V100',
  ),
  boxing: {
    path: joinPaths(4, (rope) => `M-40 ${110 + rope * 26}L300 ${30 + rope * 32}L420 ${70 + rope * 28}`),
    emphasisPath: 'M300 8V170',
  },
};
