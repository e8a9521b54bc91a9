import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

const MAX_THUMBNAIL_SIZE = 640;
const JPEG_QUALITY = 0.8;
const LOAD_TIMEOUT_MS = 10_000;

export async function createThumbnail(videoUri: string, positionMs: number): Promise<string | null> {
  const player = createVideoPlayer(videoUri);
  try {
    await waitUntilLoaded(player);
    const [frame] = await player.generateThumbnailsAsync([positionMs / 1000], {
      maxWidth: MAX_THUMBNAIL_SIZE,
      maxHeight: MAX_THUMBNAIL_SIZE,
    });
    if (!frame) return null;
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    player.release();
  }
}

/** iOS returns no frame until the player has its item, which is later than `replaceAsync` resolves. */
function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Not loaded after ${LOAD_TIMEOUT_MS} ms.`)), LOAD_TIMEOUT_MS);
    const checkStatus = ({ status }: Pick<VideoPlayer, 'status'>): void => {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(timer);
      resolve();
    };
    player.addListener('statusChange', checkStatus);
    checkStatus(player);
  });
}
