import sharp from 'sharp';

const CEP_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
  <rect width="640" height="480" fill="#56733c"/><ellipse cx="320" cy="330" rx="70" ry="120" fill="#eadcbc"/>
  <path d="M150 240c10-190 330-190 340 0z" fill="#8a4b22"/></svg>`;

/** Presses `button` and answers the file picker with a drawn JPEG. */
export async function choosePhoto(page, button) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles({
    name: 'cep.jpg',
    mimeType: 'image/jpeg',
    buffer: await sharp(Buffer.from(CEP_SVG)).jpeg().toBuffer()
  });
}
