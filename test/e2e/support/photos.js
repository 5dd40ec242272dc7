import sharp from 'sharp';

/** Shaded and textured, because the scanner finds no mushroom in a flat drawing. */
const CEP_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
  <radialGradient id="cap" fy="0.2"><stop stop-color="#c08a50"/><stop offset="1" stop-color="#6a3816"/></radialGradient>
  <linearGradient id="stem"><stop stop-color="#f0e4c8"/><stop offset="1" stop-color="#907850"/></linearGradient>
  <filter id="moss"><feTurbulence baseFrequency="0.03" numOctaves="5"/>
    <feDiffuseLighting surfaceScale="30"><feDistantLight azimuth="240" elevation="50"/></feDiffuseLighting>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1="1"/></filter>
  <rect width="640" height="480" fill="#56733c" filter="url(#moss)"/>
  <ellipse cx="320" cy="330" rx="70" ry="120" fill="url(#stem)"/>
  <path d="M150 240c10-190 330-190 340 0z" fill="url(#cap)"/></svg>`;

/** Presses `button` and answers the file picker with a drawn JPEG. */
export async function choosePhoto(page, button) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles({
    name: 'cep.jpg',
    mimeType: 'image/jpeg',
    buffer: await sharp(Buffer.from(CEP_SVG)).jpeg().toBuffer()
  });
}
