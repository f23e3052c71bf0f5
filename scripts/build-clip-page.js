// Bundles the clip renderer and its fonts into one page that needs no network.
const fs = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_FILES = [
  'src/clipRenderer/clipPage.generated.html',
  // The preview's copy. `serve` would redirect a URL that ends in .html to the app.
  'dev/public/clipPage.generated.htm',
];
const FONT_FILES = [
  '@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf',
  '@expo-google-fonts/barlow-condensed/800ExtraBold_Italic/BarlowCondensed_800ExtraBold_Italic.ttf',
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
];

function createFontFace(fontFile) {
  const base64 = fs.readFileSync(require.resolve(fontFile), 'base64');
  return `@font-face{font-family:${path.basename(fontFile, '.ttf')};font-feature-settings:"tnum";src:url(data:font/ttf;base64,${base64})}`;
}

const { outputFiles } = buildSync({
  absWorkingDir: ROOT_DIRECTORY,
  entryPoints: ['src/clipRenderer/page/main.ts'],
  bundle: true,
  minify: true,
  target: ['safari16.4', 'chrome94'],
  write: false,
});

const page = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<title>3D clip</title>
<style>
${FONT_FILES.map(createFontFace).join('\n')}
body{margin:0;overflow:hidden;background:#161622}
canvas{display:block;width:100vw;height:100vh}
</style>
<body><script>${outputFiles[0].text}</script></body>
</html>`;

for (const outputFile of OUTPUT_FILES) {
  const outputPath = path.join(ROOT_DIRECTORY, outputFile);
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  fs.writeFileSync(outputPath, page);
}
