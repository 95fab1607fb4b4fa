import { Buffer } from 'node:buffer';
import { getButton } from './page_actions';

/** With reduced motion a story starts paused, so it stays for as long as the test needs. */
export const PAUSED_STORIES = { reducedMotion: 'reduce' };

export function getGeolocationOptions({ lat, lng }) {
  return { permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } };
}

export async function chooseFile(page, buttonName, buffer, mimeType = 'image/jpeg') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles({ name: 'upload', mimeType, buffer });
}

/** Records a playable WebM file of 30 frames in the browser. */
export async function recordVideo(page) {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 180, height: 320 });
    const context = canvas.getContext('2d');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm;codecs=vp8' });
    const recording = new Promise((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
    recorder.start();
    for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
      context.fillStyle = `hsl(${20 + frameIndex} 90% 55%)`;
      context.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
    recorder.stop();
    return [...new Uint8Array(await (await recording).arrayBuffer())];
  });
  return Buffer.from(bytes);
}
