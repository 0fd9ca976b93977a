import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { categoryIcons } from '../constants/icons';
import { launchChromium } from './lib/chromium';
import { ROOT_DIRECTORY } from './lib/paths';
import { runScript } from './lib/script';

const ICON_DIRECTORY = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const IMAGE_SIZE = 72;

function readProjectFile(filePath: string, encoding: BufferEncoding): Promise<string> {
  return readFile(path.join(ROOT_DIRECTORY, filePath), encoding);
}

async function buildFontFace(family: string, filePath: string): Promise<string> {
  const data = await readProjectFile(filePath, 'base64');
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${data}) }`;
}

runScript(async () => {
  const codePoints: Record<string, number> = JSON.parse(
    await readProjectFile(`${ICON_DIRECTORY}/glyphmaps/MaterialCommunityIcons.json`, 'utf8'),
  );
  const fontFaces = [
    await buildFontFace('icons', `${ICON_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`),
    await buildFontFace('digits', 'assets/fonts/Poppins-SemiBold.ttf'),
  ].join('');
  const images = [
    ...Object.entries(categoryIcons).map(([name, icon]) => ({
      name,
      text: `&#${codePoints[icon]};`,
      font: `${IMAGE_SIZE}px/1 icons`,
    })),
    ...[...'0123456789'].map((text) => ({ name: `digit-${text}`, text, font: '42px/1 digits' })),
  ];

  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, text, font } of images) {
    const style = `position: fixed; inset: 0; display: grid; place-content: center; color: white`;
    await page.setContent(
      `<style>${fontFaces}</style><div style="${style}; font: ${font}">${text}</div>`,
    );
    await page.evaluate('document.fonts.ready');
    const filePath = path.join(ROOT_DIRECTORY, 'assets/images/map', `${name}.png`);
    await page.screenshot({ path: filePath, omitBackground: true });
  }
  await browser.close();
});
