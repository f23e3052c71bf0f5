import sharp from 'sharp';

const WIDTH = 1200;
const HEIGHT = 900;

const repeatShape = (count: number, drawShape: (index: number) => string) =>
  Array.from({ length: count }, (_item, index) => drawShape(index)).join('');

function drawGradient(id: string, colors: string[], y: number, height: number): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect y="${y}" width="${WIDTH}" height="${height}" fill="url(#${id})"/>`;
}

function drawSun(x: number, y: number, color: string): string {
  return repeatShape(
    6,
    (index) =>
      `<circle cx="${x}" cy="${y}" r="${62 + index * index * 11}" fill="${color}" opacity="${index ? 0.1 : 1}"/>`,
  );
}

function drawRidge(y: number, amplitude: number, phase: number, color: string): string {
  const getHeight = (index: number) => Math.sin(index / 11 + phase) + 0.4 * Math.sin(index / 4.3 + phase * 3);
  const outline = repeatShape(61, (index) => `L${index * 20} ${y + amplitude * getHeight(index)}`);
  return `<path d="M0 ${HEIGHT}${outline}V${HEIGHT}Z" fill="${color}"/>`;
}

function drawBridge(): string {
  const getCableY = (x: number) =>
    470 - 250 * (1 - Math.min(Math.abs(x - 300), Math.abs(x - 900)) / 300) ** 2;
  const cable = repeatShape(61, (index) => `${index ? 'L' : 'M'}${index * 20} ${getCableY(index * 20)}`);
  const hangers = repeatShape(41, (index) => `M${index * 30} ${getCableY(index * 30)}V490`);
  return `${drawGradient('sky', ['#2B2560', '#B2477A', '#FF8F55', '#FFD58A'], 0, 600)}${drawSun(600, 545, '#FFF1C4')}
    ${drawRidge(585, 12, 2, '#7A3A62')}${drawGradient('river', ['#E98462', '#63356E', '#1C1A45'], 600, 300)}
    ${repeatShape(13, (index) => `<rect x="${540 - index * 9 + 26 * Math.sin(index * 2.4)}" y="${610 + index * 20}" width="${120 + index * 18}" height="5" rx="3" fill="#FFE2A8" opacity="${0.8 - index * 0.06}"/>`)}
    <g fill="none" stroke="#35152F"><path d="${cable}" stroke-width="6"/><path d="${hangers}" stroke-width="2"/>
    <path d="M0 495H1200M300 215V640M900 215V640" stroke-width="22"/></g>`;
}

function drawHills(): string {
  const ridgeColors = ['#9DC3D4', '#6FA3B4', '#467F88', '#2B5F5F', '#173F3C'];
  return `${drawGradient('sky', ['#4D8FD6', '#B5DBEE', '#FFEFCF'], 0, 520)}${drawSun(900, 250, '#FFFBEA')}
    ${ridgeColors.map((color, index) => drawRidge(400 + index * 90, 46, index * 1.9, color)).join('')}
    <path d="M330 900C420 820 820 830 760 770S640 745 660 735C600 750 700 775 620 790S160 810 60 900Z" fill="#D9D2C0"/>`;
}

function drawForest(): string {
  const drawTree = (x: number, y: number, size: number) =>
    repeatShape(
      4,
      (tier) =>
        `M${x} ${y + tier * size * 0.5}l${size * (0.32 + tier * 0.12)} ${size}h${-2 * size * (0.32 + tier * 0.12)}Z`,
    );
  const rows = ['#C98F63', '#8C6A52', '#4B4A40', '#1D2A26'].map((color, row) => {
    const trees = repeatShape(18 - row * 4, (index) =>
      drawTree(
        index * (72 + row * row * 17) + row * 21,
        330 + row * 62 + 36 * Math.sin(index * 2.2 + row),
        70 + row * 30,
      ),
    );
    return `<path d="${trees}" fill="${color}"/>${drawRidge(480 + row * 112, 8, row, color)}`;
  });
  return `${drawGradient('sky', ['#F2A65E', '#FFE3A6'], 0, 600)}${drawSun(380, 280, '#FFF8DC')}${rows.join('')}`;
}

function drawCourt(surfaceColors: string[]): string {
  return `${drawGradient('surface', surfaceColors, 0, HEIGHT)}
    <g transform="rotate(-24 600 450)" fill="none" stroke="#FFF7EC" stroke-width="16">
    <path d="M-300 180H1500M-300 330H1500M380 330V1300M1020 180V1300M-300 860H380"/></g>
    <ellipse cx="790" cy="640" rx="130" ry="62" fill="#000" opacity="0.25"/>
    <radialGradient id="ball" cx="0.35" cy="0.3" r="0.8"><stop stop-color="#EEFF8A"/><stop offset="1" stop-color="#8FB014"/></radialGradient>
    <circle cx="720" cy="570" r="100" fill="url(#ball)"/>
    <path d="M648 502Q722 556 668 654M776 488Q724 580 800 628" fill="none" stroke="#FBFFE8" stroke-width="8"/>`;
}

function drawTrack(): string {
  return `${drawGradient('surface', ['#D9573B', '#9E3226'], 0, HEIGHT)}<circle cx="80" cy="1080" r="520" fill="#2F7A4A"/>
    ${repeatShape(10, (index) => `<circle cx="80" cy="1080" r="${520 + index * 115}" fill="none" stroke="#FFF3E8" stroke-width="8"/>`)}
    ${repeatShape(8, (index) => `<path transform="rotate(${22 + index * 3.5} 80 1080)" d="M80 ${560 - index * 115}v-115" stroke="#FFF3E8" stroke-width="8"/>`)}`;
}

const SCENES = {
  bridge: drawBridge,
  hills: drawHills,
  forest: drawForest,
  track: drawTrack,
  clayCourt: () => drawCourt(['#E0844E', '#B4532E']),
  padelCourt: () => drawCourt(['#2F86D6', '#17509B']),
};
export type DemoScene = keyof typeof SCENES;

export function drawDemoPhoto(scene: DemoScene): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${SCENES[scene]()}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
